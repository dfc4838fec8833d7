import { VenueDetailScreen } from '@/screens/venue/VenueDetailScreen';
import { VenueSearchScreen } from '@/screens/venue/VenueSearchScreen';

export const venueRoutes = {
  VenueSearch: { screen: VenueSearchScreen, linking: 'venues' },
  VenueDetail: { screen: VenueDetailScreen, linking: 'venues/:venueId' },
};
