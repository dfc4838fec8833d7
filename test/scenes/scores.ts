import { giveRounds, recordShortRound, tapStrokes } from '../e2e/support/scoreSteps';
import { tapping } from '../e2e/support/steps';

export async function prepare({ stage, home }) {
  const [beginner, champion] = [await stage.addMember(), await stage.addMember()];
  const far = { venueId: 'far', venueName: '수성못 푸른 소나무 프리미엄 스크린 파크골프 아카데미 본점' };
  await giveRounds(stage, beginner, [212, 190, 201, 164, 170, 150, 141, 155, 120, 131], far);
  const [marathon] = await giveRounds(stage, beginner, [420], { ...far, holes: 36 });
  await giveRounds(stage, champion, [61, 62], { venueId: home.id, venueName: home.name });
  return { beginner, marathon, champion, newcomer: await stage.addMember() };
}

const stats = () => '/scores';
const setup = () => '/scores/new';

export const scenes = [
  { name: 'stats', route: 'Stats', path: stats, states: true },
  { name: 'stats-empty', route: 'Stats', as: 'newcomer', path: stats },
  { name: 'stats-large-figures', route: 'Stats', as: 'beginner', path: stats },
  {
    name: 'stats-waiting',
    route: 'Stats',
    as: 'newcomer',
    path: stats,
    async act(phone) {
      await phone.sees('아직 기록이 없어요');
      await phone.context.setOffline(true);
      await recordShortRound(phone);
      await tapping('뒤로', '새 점수 적기', '점수 적기 시작', '4타 파', '뒤로')(phone);
    },
  },
  { name: 'setup', states: true, route: 'RoundSetup', path: setup },
  { name: 'setup-date', route: 'RoundSetup', path: setup, act: tapping(/^날짜/) },
  { name: 'setup-venue', route: 'RoundSetup', path: setup, act: tapping(/^매장/) },
  {
    name: 'scorecard',
    route: 'Scorecard',
    path: setup,
    async act(phone) {
      await phone.tap('점수 적기 시작');
      await tapStrokes(phone, [4, 3, 5, 3]);
    },
  },
  {
    name: 'all-holes',
    states: true,
    route: 'Scorecard',
    as: 'beginner',
    path: ({ marathon }) => `/scores/${marathon.id}/card`,
    act: tapping('전체 홀'),
  },
  { name: 'round', route: 'SavedRound', path: () => '/scores/sample-round-0', states: true },
  {
    name: 'round-36-holes',
    route: 'SavedRound',
    as: 'beginner',
    path: ({ marathon }) => `/scores/${marathon.id}`,
  },
  {
    name: 'new-best',
    route: 'SavedRound',
    as: 'champion',
    path: stats,
    async act(phone) {
      await tapping(/62타.*18홀/, '고치기', '1타', '기록 저장하기')(phone);
      await phone.sees('새 최고 기록');
    },
  },
];
