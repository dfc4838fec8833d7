import { useSession } from '@/contexts/SessionContext';
import { NicknameScreen } from '@/screens/sign-in/NicknameScreen';
import { OpeningScreen } from '@/screens/sign-in/OpeningScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';

const useIsSignedOut = () => useSession().stage === 'signedOut';
const useIsOpening = () => useSession().stage === 'opening';
const useNeedsNickname = () => useSession().stage === 'needsNickname';

export const signInRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in', if: useIsSignedOut },
  Opening: { screen: OpeningScreen, if: useIsOpening },
  Nickname: { screen: NicknameScreen, linking: 'welcome', if: useNeedsNickname },
};
