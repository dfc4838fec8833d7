export const payment = {
  title: '어떻게 내시겠어요?',
  caption: '결제',
  onSite: '매장에서 결제',
  noCard: '카드 없이',
  dueAtVenue: '매장에서 낼 금액',
  confirm: '예약 확정하기',
  payAtVenue: '매장에서 {{amount}} 결제',
};

export const paymentRefusals = {
  'payment-in-progress': '앞서 한 결제를 확인하고 있어요. 잠시만 기다려 주세요.',
  'provider-unavailable': '결제 창을 열지 못했어요. 돈은 나가지 않았어요. 다시 해 주세요.',
};
