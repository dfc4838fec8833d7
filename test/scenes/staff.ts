import { counterOf } from '../../dev/sample/counter';
import { stageAt } from '../../dev/sample/stage';
import { tapping } from '../e2e/support/steps';
import { at } from '../support/stack';

export async function prepare({ stage, staff, home }) {
  const counter = counterOf(stage, staff, home);
  await counter.closeBay(home.bays[3], at('18:00'));

  const grand = await stage.addVenue({
    name: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점',
    grades: ['VIP', 'VIP', 'VIP'],
    pricePerGame: { VIP: 250_000 },
    lat: 33.2,
    lon: 126.3,
  });
  const manager = await stage.addMember({ nickname: '열두글자별명을가진직원님', staffVenueId: grand.id });
  const morning = counterOf(stageAt(stage, at('09:00')), manager, grand);
  const club = {
    grade: 'VIP',
    games: 6,
    headcount: 4,
    name: '수성구 푸른솔 파크골프 동호회 총무',
    phone: '053-000-7788',
  };
  await morning.cancel(await morning.markPaid(await morning.book(at('18:00'), club)));
  return {
    manager,
    late: await morning.book(at('13:40'), club),
    due: await morning.book(at('14:20'), club),
    arriving: await morning.book(at('14:20'), { grade: 'VIP', name: '김말순' }),
  };
}

const staffPath = (path) => () => `/staff${path}`;
const ofStaff = (scene) => ({ as: 'staff', ...scene });
const dueBooking = ({ due }) => `/staff/bookings/${due.id}`;

export const scenes = [
  { name: 'desk', route: 'StaffDesk', path: staffPath(''), states: true },
  { name: 'bay', route: 'StaffDesk', path: staffPath(''), act: tapping(/^1번 타석/) },
  {
    name: 'payment',
    route: 'StaffDesk',
    as: 'manager',
    path: staffPath(''),
    act: tapping('1,500,000원 받았어요'),
  },
  {
    name: 'empty-day',
    route: 'StaffDesk',
    as: 'manager',
    path: staffPath(''),
    act: tapping('날짜', /^내일/),
  },
  {
    name: 'scan',
    route: 'StaffCheckIn',
    path: staffPath(''),
    async act(phone) {
      await phone.page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = async () => document.createElement('canvas').captureStream();
      });
      await phone.tap('도착 확인하기');
      await phone.page.locator('video').waitFor();
    },
  },
  {
    name: 'code',
    states: true,
    route: 'StaffCheckIn',
    path: staffPath('/check-in'),
    act: tapping(...'4829'),
  },
  {
    name: 'arrived',
    route: 'StaffCheckIn',
    as: 'manager',
    path: staffPath('/check-in'),
    async act(phone, { arriving }) {
      await tapping(...arriving.code, '도착 확인하기')(phone);
      await phone.sees('도착을 확인했어요');
    },
  },
  {
    name: 'phone-booking',
    states: true,
    route: 'StaffPhoneBooking',
    path: staffPath('/phone-booking'),
    act: tapping('4시'),
  },
  { name: 'walk-in', states: true, route: 'StaffWalkIn', path: staffPath('/walk-in') },
  { name: 'booking', route: 'StaffBooking', as: 'manager', path: dueBooking, states: true },
  {
    name: 'cancel',
    route: 'StaffBooking',
    as: 'manager',
    path: dueBooking,
    act: tapping('예약 취소하기', '기기 고장'),
  },
  {
    name: 'late',
    route: 'StaffBooking',
    as: 'manager',
    path: ({ late }) => `/staff/bookings/${late.id}`,
    act: tapping('늦게 온 손님 받기'),
  },
  { name: 'move', states: true, route: 'StaffMove', as: 'manager', path: (set) => `${dueBooking(set)}/move` },
  {
    name: 'close-bay',
    states: true,
    route: 'StaffCloseBay',
    path: ({ home }) => `/staff/bays/${home.bays[0].id}/close`,
    act: tapping('2시간'),
  },
  {
    name: 'search',
    states: true,
    route: 'StaffSearch',
    path: staffPath('/search'),
    async act(phone) {
      await phone.field(/^예약번호/).fill('순');
      await phone.sees('순자 (1234)');
    },
  },
  { name: 'news', states: true, route: 'StaffNews', path: staffPath('/news') },
  { name: 'refunds', route: 'StaffRefunds', as: 'manager', path: staffPath('/refunds'), states: true },
  { name: 'totals', route: 'StaffTotals', path: staffPath('/totals'), states: true },
  { name: 'settings', states: true, route: 'StaffSettings', path: staffPath('/settings') },
  { name: 'extra-game', route: 'StaffBooking', as: 'manager', path: dueBooking, act: tapping('1게임 추가') },
  {
    name: 'guest-contact',
    route: 'StaffBooking',
    as: 'manager',
    path: dueBooking,
    act: tapping('이름·번호 고치기'),
  },
  { name: 'days-off', route: 'StaffSettings', path: staffPath('/settings'), act: tapping(/^매주/, '월요일') },
  {
    name: 'closed-dates',
    route: 'StaffSettings',
    path: staffPath('/settings'),
    act: tapping(/^임시/, '휴무일 더하기', /^내일/),
  },
  { name: 'price', route: 'StaffSettings', path: staffPath('/settings'), act: tapping(/^프리미엄/) },
  { name: 'hours', route: 'StaffSettings', path: staffPath('/settings'), act: tapping(/^영업시간/) },
].map(ofStaff);
