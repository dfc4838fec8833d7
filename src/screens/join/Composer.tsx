import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { useChatDraft } from '@/hooks/join/useChatDraft';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { messageTextOf } from '@domain/together/chat';
import { MAX_MESSAGE_LENGTH } from '@domain/together/limits';
import { StyleSheet, View } from 'react-native';

// The input grows to this many lines as it fills, and then scrolls.
const MOST_LINES = 3;
const LETTERS_A_LINE = 11;

export function Composer({ joinId, onSend }: { joinId: string; onSend(text: string): void }) {
  const { t } = useWording();
  const [typed, setTyped] = useChatDraft(joinId);
  const text = messageTextOf(typed);
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const lines = typed
    .split('\n')
    .reduce((sum, line) => sum + Math.ceil((line.length || 1) / LETTERS_A_LINE), 0);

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
        <View style={styles.input}>
          <Field
            compact
            multiline
            numberOfLines={Math.min(lines, MOST_LINES)}
            label={t('together.chat.input')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <Button kind="main" label={t('together.chat.send')} onPress={send} disabled={!text || excess > 0} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  input: { flex: 1 },
});
