import type { NoticeKind } from '@domain/records/notice';

export const notice = {
  title: '알림',
  fresh: '새 알림',
  unread: '안 읽은 알림 {{shown}}건',
  empty: '아직 알림이 없어요',
  emptyDetail: '예약과 초대, 조인 소식을 여기에 모아 드려요.',
  freeCancel: '예약한 분은 {{time}}까지 무료로 취소할 수 있어요.',
  kinds: {
    confirmed: '예약이 확정되었어요',
    changedByVenue: '매장에서 예약을 바꿨어요',
    cancelledByVenue: '매장에서 예약을 취소했어요',
    cancelledByHost: '함께 치기로 한 예약이 취소되었어요',
    refunded: '{{amount}}을 돌려드렸어요',
    dayBefore: '예약 하루 전이에요',
    threeHoursBefore: '예약 3시간 전이에요',
    invited: '{{nickname}} 님이 초대했어요',
    invitationAccepted: '{{nickname}} 님이 함께 치기로 했어요',
    invitationDeclined: '{{nickname}} 님은 이번에 못 와요',
    invitationWithdrawn: '{{nickname}} 님이 초대를 취소했어요',
    joinRequested: '{{nickname}} 님이 조인을 신청했어요',
    joinAccepted: '{{nickname}} 님이 조인 신청을 받아 주었어요',
    joinDeclined: '신청한 조인은 함께 치기 어렵대요',
    joinClosed: '신청한 조인의 모집이 끝났어요',
    companionLeft: '{{nickname}} 님이 예약에서 빠졌어요',
    removedByHost: '{{nickname}} 님의 예약에서 빠지게 되었어요',
  } satisfies Record<NoticeKind, string>,
};
