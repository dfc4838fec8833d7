export const legal = { title: '이용약관' };
