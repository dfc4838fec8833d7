import { askForCode, wrongCode } from '../e2e/support/steps';

export const scenes = [
  { name: 'phone', route: 'SignIn', as: null },
  { name: 'display-choices', route: 'SignIn', as: null, act: (phone) => phone.tap('글자 크기 · Language') },
  {
    name: 'wrong-code',
    route: 'SignIn',
    as: null,
    async act(phone, { stage }) {
      const code = await askForCode(phone, stage);
      await phone.field('인증번호').fill(wrongCode(code));
      await phone.sees('인증번호가 달라요');
    },
  },
  {
    name: 'nickname',
    route: 'Nickname',
    as: null,
    async act(phone, { stage }) {
      const code = await askForCode(phone, stage, '010-0000-8888');
      await phone.field('인증번호').fill(code);
      await phone.field('별명').fill('순자');
    },
  },
  {
    name: 'opening-offline',
    route: 'Opening',
    as: null,
    async act(phone, { regular }) {
      await phone.page.route('**/google.firestore.*/**', (route) => route.abort());
      await phone.page.goto(`/?login=${regular.id}`);
      await phone.sees('인터넷 연결이 필요해요');
    },
  },
];
