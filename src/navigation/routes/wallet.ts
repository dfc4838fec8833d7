import { PassPaymentScreen } from '@/screens/payment/PassPaymentScreen';
import { CounterPassesScreen } from '@/screens/wallet/CounterPassesScreen';
import { CouponBoxScreen } from '@/screens/wallet/CouponBoxScreen';
import { MyPassesScreen } from '@/screens/wallet/MyPassesScreen';
import { PassDetailScreen } from '@/screens/wallet/PassDetailScreen';
import { PassShopScreen } from '@/screens/wallet/PassShopScreen';
import { PointHistoryScreen } from '@/screens/wallet/PointHistoryScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';

export const walletRoutes = {
  Wallet: { screen: WalletScreen, linking: 'wallet' },
  PointHistory: { screen: PointHistoryScreen, linking: 'wallet/points' },
  CouponBox: { screen: CouponBoxScreen, linking: 'wallet/coupons' },
  MyPasses: { screen: MyPassesScreen, linking: 'wallet/passes' },
  PassDetail: { screen: PassDetailScreen, linking: 'wallet/passes/:passId' },
  PassShop: { screen: PassShopScreen, linking: 'wallet/shop/:venueId?' },
  PassPayment: { screen: PassPaymentScreen, linking: 'wallet/shop/:venueId/:productId' },
};

export const counterPassRoutes = {
  CounterPasses: { screen: CounterPassesScreen, linking: 'staff/passes' },
};
