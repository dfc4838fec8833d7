import { StatsScreen } from '@/screens/round/StatsScreen';

export const roundRoutes = {
  Stats: { screen: StatsScreen, linking: 'scores' },
};
