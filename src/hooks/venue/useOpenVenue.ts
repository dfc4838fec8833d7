import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Keeps its identity, so that a long list's cards are not drawn again with every key typed. */
export function useOpenVenue() {
  const navigation = useNavigation();
  return useCallback((venueId: string) => navigation.navigate('VenueDetail', { venueId }), [navigation]);
}
