// A stored message, under a divider if it is the first of its day.
import { Tag } from '@/components/controls/Tag';
import { Bubble } from '@/components/join/Bubble';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { useMember } from '@/contexts/SessionContext';
import { useWording } from '@/i18n/useWording';
import type { ChatMessage, Join } from '@domain/records/together';
import { dayOf } from '@domain/time';
import { memo } from 'react';
import type { Complaint } from './ReportSheet';

interface ChatLineProps {
  message: ChatMessage;
  previous: ChatMessage | undefined;
  nicknames: Join['nicknames'];
  onComplain(complaint: Complaint): void;
}

export const ChatLine = memo(function ChatLine({ message, previous, nicknames, onComplain }: ChatLineProps) {
  const { t, say } = useWording();
  const { id: messageId, senderId, text, sentAt } = message;
  const mine = useMember().id === senderId;
  const nickname = (senderId && nicknames[senderId]) ?? t('together.formerMember');
  const day = dayOf(sentAt);
  return (
    <Column gap="m">
      {(!previous || dayOf(previous.sentAt) !== day) && (
        <Row centered>
          <Tag tone="muted">{say.day(day)}</Tag>
        </Row>
      )}
      <Bubble
        sender={mine ? undefined : nickname}
        note={say.time(sentAt)}
        text={text ?? t('together.chat.removed')}
        muted={text === null}
        onPress={
          !mine && senderId && text
            ? () => onComplain({ messageId, text, userId: senderId, nickname })
            : undefined
        }
      />
    </Column>
  );
});
