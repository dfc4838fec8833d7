import { BlockedMembersScreen } from '@/screens/join/BlockedMembersScreen';
import { JoinBoardScreen } from '@/screens/join/JoinBoardScreen';
import { JoinChatScreen } from '@/screens/join/JoinChatScreen';
import { JoinDetailScreen } from '@/screens/join/JoinDetailScreen';
import { MyJoinsScreen } from '@/screens/join/MyJoinsScreen';
import { NoticesScreen } from '@/screens/notice/NoticesScreen';
import { InviteScreen } from '@/screens/together/InviteScreen';

export const togetherRoutes = {
  Invite: { screen: InviteScreen, linking: 'bookings/:bookingId/invite' },
  JoinBoard: { screen: JoinBoardScreen, linking: 'joins' },
  MyJoins: { screen: MyJoinsScreen, linking: 'my-joins' },
  JoinDetail: { screen: JoinDetailScreen, linking: 'joins/:joinId' },
  JoinChat: { screen: JoinChatScreen, linking: 'joins/:joinId/chat' },
  BlockedMembers: { screen: BlockedMembersScreen, linking: 'settings/blocked' },
  Notices: { screen: NoticesScreen, linking: 'notices' },
};
