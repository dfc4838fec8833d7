import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { UnsentBubble } from '@/components/join/UnsentBubble';
import { Column } from '@/components/layout/Column';
import { Frame, OfflineNotice } from '@/components/layout/Frame';
import { Loaded } from '@/components/layout/Loaded';
import { Vacant } from '@/components/layout/Vacant';
import { useMember } from '@/contexts/SessionContext';
import { useOutbox } from '@/hooks/join/useOutbox';
import { useTranscript } from '@/hooks/join/useTranscript';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { useTextFactor } from '@/theme/type';
import type { Join } from '@domain/records/together';
import chat from '@iconify-icons/mdi/chat';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChatLine } from './ChatLine';
import { Composer } from './Composer';
import { MembersOnly } from './MembersOnly';
import { ReportSheet, type Complaint } from './ReportSheet';

// On a shorter screen the title scrolls away, which leaves room for messages above the keyboard.
const HEIGHT_TO_PIN_TITLE = 780;
// Reading older messages is not disturbed by a new one, while the end of the chat follows it.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function JoinChat({ join }: { join: Join }) {
  const { t, say } = useWording();
  const navigation = useNavigation();
  const member = useMember();
  const now = useNow();
  const joinId = join.id;
  const { transcript, older } = useTranscript(joinId);
  const { unsent, send, resend, discard } = useOutbox(joinId, transcript.data?.messages);
  const [complaint, setComplaint] = useState<Complaint | null>(null);
  const list = useRef<FlatList>(null);
  const pinsTitle = useWindowDimensions().height / useTextFactor() >= HEIGHT_TO_PIN_TITLE;

  const messages =
    transcript.data?.messages.filter(({ senderId }) => !senderId || !member.blockedIds.includes(senderId)) ??
    [];
  const lines = [...[...unsent].reverse(), ...messages];
  const requests = member.id === join.hostId ? join.waitingIds.length : 0;

  function sendAndShow(text: string) {
    send(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const title = (
    <View style={pinsTitle && styles.pinnedTitle}>
      <Words size="heading" role="heading" aria-level={1}>
        {join.venueName}
      </Words>
      <Words soft>{`${say.nearMoment(join.start, now)} · ${say.people(join.memberIds.length)}`}</Words>
    </View>
  );
  const beginning = (
    <Column gap="m">
      {!pinsTitle && title}
      <Loaded from={transcript} cards={2}>
        {({ hasOlder }) =>
          hasOlder ? (
            <Button label={t('together.chat.older')} onPress={older.load} busy={older.busy} needsServer />
          ) : lines.length === 0 ? (
            <Vacant icon={chat} title={t('together.chat.empty')} detail={t('together.chat.emptyDetail')} />
          ) : (
            <Words soft centered>
              {t('together.chat.hint')}
            </Words>
          )
        }
      </Loaded>
      <Problem error={older.error} />
    </Column>
  );

  return (
    <Frame
      corner={
        <Button
          kind="plain"
          label={t('together.chat.about')}
          {...(requests > 0 && {
            label: t('together.join.requests'),
            badge: String(requests),
            spoken: t('together.join.requestCount', { count: requests }),
          })}
          trailingIcon={chevronRight}
          onPress={() => navigation.navigate('JoinDetail', { joinId }, { pop: true })}
        />
      }
      footer={
        <>
          <OfflineNotice words={t('together.chat.offline')} />
          {now < join.chatUntil ? (
            <Composer joinId={joinId} onSend={sendAndShow} />
          ) : (
            <Callout tone="muted">{t('together.chat.ended')}</Callout>
          )}
        </>
      }
    >
      {pinsTitle && title}
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-live="polite"
        aria-label={t('together.chat.title')}
        tabIndex={0}
        data={lines}
        renderItem={({ item, index }) =>
          'state' in item ? (
            <UnsentBubble
              text={item.text}
              failed={item.state === 'failed'}
              onResend={() => resend(item)}
              onDiscard={() => discard(item.id)}
            />
          ) : (
            <ChatLine
              message={item}
              previous={messages[index - unsent.length + 1]}
              nicknames={join.nicknames}
              onComplain={setComplaint}
            />
          )
        }
        ListFooterComponent={beginning}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.lines}
      />
      {complaint && <ReportSheet about={complaint} onClose={() => setComplaint(null)} />}
    </Frame>
  );
}

export function JoinChatScreen({ route }: StaticScreenProps<{ joinId: string }>) {
  const { t } = useWording();
  return <MembersOnly title={t('together.chat.title')} joinId={route.params.joinId} page={JoinChat} />;
}

const styles = StyleSheet.create({
  pinnedTitle: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  lines: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
  },
});
