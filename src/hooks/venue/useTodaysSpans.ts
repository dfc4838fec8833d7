import { useOnline } from '@/utils/online';
import { MOST_VENUES_IN_VIEW, schedulesWithIds } from '@domain/queries/venues';
import { scheduleIdOf, spansOf, type BaySpans } from '@domain/schedule/spans';
import type { Instant } from '@domain/time';
import { businessDayAt, isOpenAt } from '@domain/venue/hours';
import type { Listing } from '@domain/venue/listing';
import { useMemo, useState } from 'react';
import { useLiveRecords } from '../useLive';

/** One listener on today's schedules of the open venues in view. Gives a venue's taken time, where it is known. */
export function useTodaysSpans(inView: Listing[], now: Instant): (listing: Listing) => BaySpans | undefined {
  const todayOf = (listing: Listing) => scheduleIdOf(listing.id, businessDayAt(listing, now));
  // Sorted, so that the query does not tell the server which venue is nearest.
  const ids = inView
    .filter((listing) => isOpenAt(listing, now))
    .slice(0, MOST_VENUES_IN_VIEW)
    .map(todayOf)
    .sort();
  const { data, error } = useLiveRecords(ids.length > 0 ? schedulesWithIds(ids) : null);

  const asked = ids.join('/');
  const answer = useMemo(
    () => data && new Map(asked.split('/').map((id) => [id, spansOf(data.find((each) => each.id === id))])),
    [data, asked],
  );
  // Venues that stay in view keep their counts while the next query is answered.
  const [lastAnswer, setLastAnswer] = useState(answer);
  if (answer && answer !== lastAnswer) setLastAnswer(answer);

  const current = useOnline() && !error;
  return (listing) => (current ? lastAnswer?.get(todayOf(listing)) : undefined);
}
