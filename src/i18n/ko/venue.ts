export const venue = {
  searchTitle: '매장 찾기',
  nearby: '가까운 매장',
  none: '아직 매장이 없어요',
  priceFrom: '{{price}}부터',
  call: '전화하기',
  book: '예약하기',
  baysNow: '지금 타석',
  prices: '1게임 요금',
  states: { free: '비어 있음', inUse: '이용 중', booked: '예약됨', closed: '사용 중지' },
  closureReasons: { repair: '기기 점검', cleaning: '청소', event: '행사', other: '매장 사정' },
  next: {
    free: '{{time}} 예약',
    inUse: '{{time}}까지',
    booked: '{{time}}부터',
    closed: '{{time}}까지',
    nothing: '남은 예약 없음',
  },
};
