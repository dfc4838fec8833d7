import { tapping } from '../e2e/support/steps';
import { at, TOMORROW } from '../support/stack';

export async function prepare({ stage, regular }) {
  const grand = await stage.addVenue({
    name: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점',
    grades: ['VIP'],
    pricePerGame: { VIP: 250_000 },
    lat: 33.2,
    lon: 126.3,
  });
  const patron = await stage.addMember({ nickname: '열두글자별명을가진회원님' });
  return {
    patron,
    newcomer: await stage.addMember({ nickname: '새내기' }),
    soon: await stage.book(patron, grand, at('15:00'), { grade: 'VIP', games: 6 }),
    next: (await stage.all('bookings')).find(
      ({ userId, start }) => userId === regular.id && start === at('10:00', TOMORROW),
    ),
  };
}

const timeStep = ({ home }) => `/book/${home.id}/time`;
const toOptions = [/^내일/, '11시', '다음'];

export const scenes = [
  { name: 'home', route: 'Home', states: true },
  { name: 'home-newcomer', route: 'Home', as: 'newcomer' },
  { name: 'time', route: 'BookTime', path: timeStep, act: tapping(/^내일/, '10시'), states: true },
  { name: 'time-today', route: 'BookTime', path: timeStep, act: tapping('2시') },
  { name: 'other-day', route: 'BookTime', path: timeStep, act: tapping('다른 날') },
  { name: 'options', route: 'BookOptions', path: timeStep, act: tapping('2시', '다음'), states: true },
  { name: 'options-past-closing', route: 'BookOptions', path: timeStep, act: tapping('9시', '9:40', '다음') },
  { name: 'summary', route: 'BookSummary', path: timeStep, act: tapping(...toOptions, '다음'), states: true },
  { name: 'summary-no-draft', route: 'BookSummary', path: ({ home }) => `/book/${home.id}/summary` },
  {
    name: 'payment-not-cancellable',
    route: 'Payment',
    path: timeStep,
    act: tapping('3시', '다음', '다음', '결제 방법 고르기'),
  },
  { name: 'result', route: 'BookingResult', path: ({ next }) => `/bookings/${next.id}/result`, states: true },
  { name: 'detail', route: 'BookingDetail', path: ({ next }) => `/bookings/${next.id}`, states: true },
  {
    name: 'detail-long-and-late',
    route: 'BookingDetail',
    as: 'patron',
    path: ({ soon }) => `/bookings/${soon.id}`,
  },
  {
    name: 'cancel',
    route: 'BookingDetail',
    path: ({ next }) => `/bookings/${next.id}`,
    act: tapping('예약 취소하기'),
  },
  { name: 'upcoming', route: 'MyBookings', path: () => '/bookings', states: true },
  { name: 'past', route: 'MyBookings', path: () => '/bookings', act: tapping('지난 예약') },
  { name: 'no-bookings', route: 'MyBookings', as: 'newcomer', path: () => '/bookings' },
];
