export const general = {
  appName: '파크한판',
  back: '뒤로',
  next: '다음',
  close: '닫기',
  closeSheet: '창 닫기',
  leaveAsIs: '그대로 두기',
  retry: '다시 시도',
  showMore: '더 보기',
  loading: '불러오는 중',
  loadFailed: '불러오지 못했어요',
  offline: '인터넷이 끊겼어요. 예약과 결제는 다시 연결되면 할 수 있어요.',
  offlineTitle: '인터넷 연결이 필요해요',
  offlineDetail: '연결되면 저절로 보여 드려요.',
  fewer: '{{label}} 줄이기',
  more: '{{label}} 늘리기',
  tabs: { Home: '홈', VenueSearch: '찾기', JoinBoard: '조인', Wallet: '지갑' },
};

export const calendar = {
  weekdays: '일요일 월요일 화요일 수요일 목요일 금요일 토요일',
  shortWeekdays: '일 월 화 수 목 금 토',
  months: '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
  date: '{{month}} {{date}}일',
  dateAlone: '{{date}}일',
  dateWithYear: '{{year}}년 {{date}}',
  day: '{{date}} {{weekday}}',
  today: '오늘',
  tomorrow: '내일',
  am: '오전',
  pm: '오후',
  time: '{{half}} {{digits}}',
  range: '{{from}} ~ {{until}}',
  shortRange: '{{half}} {{from}} ~ {{until}}',
  seconds: '{{seconds}}초',
  minutesSeconds: '{{minutes}}분 {{seconds}}초',
};

export const units = {
  won: '{{amount}}원',
  points: '{{amount}}\u00a0P',
  games: '{{count}}게임',
  people: '{{count}}명',
  bay: '{{label}}번 타석',
  bayNumber: '{{label}}번',
  grades: { standard: '일반', premium: '프리미엄', room: '룸', VIP: 'VIP' },
};

export const generalRefusals = {
  'invalid-input': '입력한 내용을 다시 확인해 주세요.',
  'signed-out': '로그인이 풀렸어요. 다시 로그인해 주세요.',
  'not-found': '찾으시는 내용이 없어요.',
  'not-allowed': '이 계정으로는 볼 수도, 바꿀 수도 없어요.',
  'rate-limited': '너무 여러 번 시도했어요. 나중에 다시 해 주세요.',
  busy: '지금 이용하는 분이 많아요. 한 번 더 눌러 주세요.',
  unreachable: '연결이 되지 않아요. 인터넷을 확인하고 다시 눌러 주세요.',
  unexpected: '문제가 생겼어요. 잠시 뒤에 다시 해 주세요.',
};
