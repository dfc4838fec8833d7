import { Frame, FrameHead, scrollingPart } from '@/components/layout/Frame';
import { Loaded } from '@/components/layout/Loaded';
import { Vacant } from '@/components/layout/Vacant';
import { useOpenVenue } from '@/hooks/venue/useOpenVenue';
import { space } from '@/theme/metrics';
import { bothLoaded } from '@/utils/loadable';
import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { loadVenueMap } from './loadVenueMap';
import type { ResultsProps } from './ResultsAsList';
import type { VenueMapProps } from './VenueMap';

// A query rather than `lazy`, so that a browser that cannot fetch the map gets the usual offline and retry states.
const useMapCode = () =>
  useQuery({
    queryKey: ['mapCode'],
    queryFn: loadVenueMap,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
    structuralSharing: false,
  });

type ResultsAsMapProps = PropsWithChildren<ResultsProps & Omit<VenueMapProps, 'venues' | 'onOpen'>>;

export function ResultsAsMap({
  results,
  empty,
  search,
  place,
  onNeedsPlace,
  children,
  ...frame
}: ResultsAsMapProps) {
  const openVenue = useOpenVenue();
  return (
    <Frame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.page}
      >
        <FrameHead {...frame} />
        {children}
        <Loaded from={bothLoaded(results, useMapCode())}>
          {([venues, { VenueMap }]) =>
            venues.length === 0 ? (
              <Vacant {...empty} />
            ) : (
              <VenueMap
                venues={venues}
                search={search}
                place={place}
                onOpen={openVenue}
                onNeedsPlace={onNeedsPlace}
              />
            )
          }
        </Loaded>
      </ScrollView>
    </Frame>
  );
}

// The map takes what height is left, and the page scrolls only when large text leaves too little.
const styles = StyleSheet.create({ page: { ...scrollingPart, flexGrow: 1, paddingBottom: space.xs } });
