import type { FrameProps } from '@/components/layout/Frame';
import { ListFrame } from '@/components/layout/ListFrame';
import type { VacantProps } from '@/components/layout/Vacant';
import { VenueCard } from '@/components/venue/VenueCard';
import { useNow } from '@/hooks/useNow';
import { useOpenVenue } from '@/hooks/venue/useOpenVenue';
import { useTodaysSpans } from '@/hooks/venue/useTodaysSpans';
import type { Loadable } from '@/utils/loadable';
import type { FoundVenue } from '@domain/venue/search';
import { useState, type PropsWithChildren } from 'react';
import type { ViewToken } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

/** Schedules are read for two blocks of cards at a time, so that a little scrolling starts no new query. */
const BLOCK = 10;
const SCROLL_PAUSE = 150;

export interface ResultsProps extends FrameProps {
  results: Loadable<FoundVenue[]>;
  empty: VacantProps;
}

export function ResultsAsList({ results, ...frame }: PropsWithChildren<ResultsProps>) {
  const now = useNow();
  const openVenue = useOpenVenue();
  const [blockStart, setBlockStart] = useState(0);
  const noteView = useDebouncedCallback(({ viewableItems: [top] }: { viewableItems: ViewToken[] }) => {
    if (top) setBlockStart(Math.floor((top.index ?? 0) / BLOCK) * BLOCK);
  }, SCROLL_PAUSE);
  const inView = results.data?.slice(blockStart, blockStart + 2 * BLOCK).map(({ listing }) => listing);
  const takenAt = useTodaysSpans(inView ?? [], now);
  return (
    <ListFrame
      {...frame}
      items={results}
      onViewableItemsChanged={noteView}
      renderItem={({ listing, metres }) => (
        <VenueCard listing={listing} metres={metres} taken={takenAt(listing)} now={now} onOpen={openVenue} />
      )}
    />
  );
}
