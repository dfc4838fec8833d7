export const round = { title: '내 기록' };
