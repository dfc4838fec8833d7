import { RoundSetupScreen } from '@/screens/round/RoundSetupScreen';
import { SavedRoundScreen } from '@/screens/round/SavedRoundScreen';
import { ScoreEntryScreen } from '@/screens/round/ScoreEntryScreen';
import { StatsScreen } from '@/screens/round/StatsScreen';

export const roundRoutes = {
  Stats: { screen: StatsScreen, linking: 'scores' },
  RoundSetup: { screen: RoundSetupScreen, linking: 'scores/new' },
  Scorecard: { screen: ScoreEntryScreen, linking: 'scores/:roundId/card' },
  SavedRound: { screen: SavedRoundScreen, linking: 'scores/:roundId' },
};
