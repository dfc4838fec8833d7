export const wallet = { title: '지갑' };

export const walletRefusals = {
  'product-unavailable': '지금은 팔지 않는 이용권이에요.',
  'amount-changed': '그사이 금액이 바뀌었어요. 새 금액을 확인하고 다시 해 주세요.',
  'no-games-left': '이미 환불했거나 다 쓴 이용권이에요.',
  'no-member-with-number': '이 번호로 가입한 회원이 없어요. 앱에 먼저 가입해야 해요.',
  'refund-already-given': '다른 직원이 이미 돌려드렸어요.',
};
