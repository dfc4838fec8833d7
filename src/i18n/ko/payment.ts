export const payment = {
  title: '어떻게 내시겠어요?',
  caption: '결제',
  onSite: '매장에서 결제',
  noCard: '카드 없이',
  dueAtVenue: '매장에서 낼 금액',
  confirm: '예약 확정하기',
  payAtVenue: '매장에서 {{amount}} 결제',
};

export const paymentRefusals = {};
