import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { useChatDraft } from '@/hooks/join/useChatDraft';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { useFontMetrics, useTextFactor } from '@/theme/type';
import { messageTextOf } from '@domain/together/chat';
import { MAX_MESSAGE_LENGTH } from '@domain/together/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The input grows to this many lines as it fills, and then scrolls.
const MOST_LINES = 3;
// Beyond this, the main button's larger label would leave no room to type.
const LARGEST_TEXT_WITH_MAIN_BUTTON = 1.5;

export function Composer({ joinId, onSend }: { joinId: string; onSend(text: string): void }) {
  const { t } = useWording();
  const [typed, setTyped] = useChatDraft(joinId);
  const cramped = useTextFactor() > LARGEST_TEXT_WITH_MAIN_BUTTON;
  const text = messageTextOf(typed);
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const [width, setWidth] = useState(Infinity);
  const lettersALine = Math.max(1, (width - 2 * space.l) / useFontMetrics('body').fontSize);
  const lines = typed
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lettersALine)), 0);

  function send() {
    onSend(text);
    setTyped('');
  }
  return (
    <>
      {excess > 0 && (
        <Callout tone="error">
          {t('together.chat.tooLong', { most: MAX_MESSAGE_LENGTH, count: excess })}
        </Callout>
      )}
      <View style={styles.line}>
        <View style={styles.input} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Field
            compact
            multiline
            numberOfLines={Math.min(lines, MOST_LINES)}
            label={t('together.chat.input')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <Button
          kind={cramped ? 'secondary' : 'main'}
          label={t('together.chat.send')}
          onPress={send}
          disabled={!text || excess > 0}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  input: { flex: 1 },
});
