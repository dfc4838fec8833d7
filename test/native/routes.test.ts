import { routeGroups } from '@/navigation/routes';
import { staffLink } from '@domain/member/newMember';
import { joinOf, postOf } from '@domain/together/join';
import { screen, waitFor } from '@testing-library/react-native';
import { sketchRound } from '../../dev/sample/rounds';
import { booking, member, NOW, openApp, venue } from './support/openApp';
import { pass, product } from './support/passFixtures';

jest.mock('@/services/firebase/messages', () => ({}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: 'CameraView',
}));

const join = joinOf(booking, { id: 'join', listed: true, nicknames: {}, waitingIds: [] }, NOW);
const round = sketchRound({ userId: member.id, playedAt: '2027-01-06', total: 70 });

const PATH_PARAMS = {
  venueId: venue.id,
  bayId: booking.bayId,
  bookingId: booking.id,
  joinId: join.id,
  passId: pass.id,
  productId: product.id,
  roundId: round.id,
};
const DEFAULT_OPTIONS = {
  user: { ...member, ...staffLink(venue.id) },
  records: { passes: [pass], joins: [join], joinPosts: [postOf(join)], rounds: [round] },
  answers: { listBlockedMembers: () => ({ members: [] }) },
  services: { billing: { listProducts: async () => [product] } },
};
const OPTIONS_BY_ROUTE = {
  SignIn: { user: null },
  Opening: { unreachableCollections: ['users'] },
  Nickname: { user: null, uid: member.id },
  Farewell: { user: { ...member, deletingSince: NOW } },
};

const routes = Object.values(routeGroups).flatMap(({ screens }) => Object.entries(screens));

test.each(routes)('%s renders from its deep link', async (name, { screen: component, linking = '' }) => {
  const path = linking.replace(/:(\w+)\??/g, (_match, param) => PATH_PARAMS[param]);
  await openApp(`/${path}`, { ...DEFAULT_OPTIONS, ...OPTIONS_BY_ROUTE[name] });
  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
    expect(screen.queryAllByLabelText('불러오는 중')).toHaveLength(0);
  });
  expect(screen.queryAllByText(/찾으시는 내용이 없어요|불러오지 못했어요/)).toHaveLength(0);
});
