import type { Wording } from '@/i18n/useWording';
import { cancelDeadline } from '@domain/booking/lifecycle';
import type { Notice } from '@domain/records/notice';

/** A kind from a newer server is headed with the inbox's own name. */
export function noticeWords({ kind, actorNickname, amount, start, venueName }: Notice, { t, say }: Wording) {
  const headline = t([`notice.kinds.${kind}`, 'notice.title'], {
    nickname: actorNickname ?? t('together.formerMember'),
    amount: say.won(amount ?? 0),
  });
  if (start === null) return { headline, details: [venueName] };
  const lastCall =
    kind === 'threeHoursBefore' ? [t('notice.freeCancel', { time: say.time(cancelDeadline(start)) })] : [];
  return { headline, details: [say.moment(start), venueName, ...lastCall] };
}
