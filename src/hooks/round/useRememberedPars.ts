import { useMember } from '@/contexts/SessionContext';
import { readRecords } from '@/services/firebase/records';
import { lastRoundAt } from '@domain/queries/rounds';
import { rememberedPars, type Outing } from '@domain/round/draft';
import { skipToken, useQuery } from '@tanstack/react-query';
import { STORED } from '../stored';
import { useLogbook } from './useLogbook';

/** Pars come from the member's own rounds, so they follow the member to another phone. */
export function useRememberedPars(outing: Outing) {
  const { id } = useMember();
  const { known, count } = useLogbook();
  const { venueId } = outing;
  const mayBeFurtherBack = count > known.length && !known.some((round) => round.venueId === venueId);
  const { data: older = [] } = useQuery({
    queryKey: ['lastRoundAt', venueId],
    queryFn: venueId && mayBeFurtherBack ? () => readRecords(lastRoundAt(id, venueId)) : skipToken,
    ...STORED,
  });
  return rememberedPars(outing, [...known, ...older]);
}
