export const notice = { title: '알림' };
