import { WalletScreen } from '@/screens/wallet/WalletScreen';
import { CounterPassesScreen } from '@/screens/wallet/CounterPassesScreen';

export const walletRoutes = {
  Wallet: { screen: WalletScreen, linking: 'wallet' },
};

export const counterPassRoutes = {
  CounterPasses: { screen: CounterPassesScreen, linking: 'staff/passes' },
};
