export const staff = { title: '매장 관리' };

export const staffRefusals = { 'not-staff': '매장 직원만 할 수 있어요.' };
