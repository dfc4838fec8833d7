import { tapping } from '../e2e/support/steps';
import { at, TOMORROW } from '../support/stack';

export async function prepare({ stage }) {
  const leaver = await stage.addMember({ nickname: '열두글자별명을가진회원님' });
  const venue = await stage.addVenue({ name: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점' });
  const pass = await stage.givePass(leaver, venue, { price: 1_250_000 });
  await stage.givePoints(leaver, 1_234_567);
  await stage.giveCoupon(leaver);
  await stage.book(leaver, venue, at('15:00'), { passId: pass.id, expectedTotal: 0 });
  await stage.book(leaver, venue, at('10:00', TOMORROW));
  return { leaver, passerBy: await stage.addMember() };
}

const settings = () => '/settings';
const deletion = () => '/settings/delete-account';

export const scenes = [
  { name: 'settings', states: true, route: 'Settings', path: settings },
  { name: 'nickname', route: 'Settings', as: 'leaver', path: settings, act: tapping('별명 바꾸기') },
  { name: 'sign-out', route: 'Settings', path: settings, act: tapping('로그아웃') },
  { name: 'terms', route: 'Terms', as: null, path: () => '/terms' },
  { name: 'privacy', route: 'Privacy', as: null, path: () => '/privacy' },
  { name: 'licences', route: 'Licences', as: null, path: () => '/licences' },
  { name: 'delete-account', route: 'DeleteAccount', as: 'leaver', path: deletion, states: true },
  {
    name: 'farewell',
    route: 'Farewell',
    as: 'passerBy',
    path: deletion,
    async act(phone) {
      await tapping('탈퇴하기', '네, 탈퇴할게요')(phone);
      await phone.sees('탈퇴가 끝났어요');
    },
  },
];
