import { HomeTab } from '@/screens/home/HomeTab';

export const homeRoutes = { Home: { screen: HomeTab, linking: '' } };
