import { JoinBoardScreen } from '@/screens/join/JoinBoardScreen';
import { BlockedMembersScreen } from '@/screens/join/BlockedMembersScreen';

export const togetherRoutes = {
  JoinBoard: { screen: JoinBoardScreen, linking: 'joins' },
  BlockedMembers: { screen: BlockedMembersScreen, linking: 'settings/blocked' },
};
