// Where venues are measured from, on every screen: the chosen region, or else the device's position.
import { locate } from '@/services/device/location';
import { MINUTE } from '@domain/time';
import { betterFix, type Fix } from '@domain/venue/fix';
import { findRegion, type Point, type Region } from '@domain/venue/regions';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStoredValue } from '../useStoredValue';

const FIX = ['fix'];

export function usePlace() {
  const client = useQueryClient();
  const [regionId, setRegionId] = useStoredValue<string>('region');
  const region = findRegion(regionId);

  const { data: fix } = useQuery<Fix>({
    queryKey: FIX,
    async queryFn() {
      const latest = await locate({ mayAsk: false });
      return betterFix(client.getQueryData(FIX), latest);
    },
    enabled: !region,
    networkMode: 'always',
    // Without a position it looks again at every return, which may be from the system's settings.
    staleTime: ({ state }) => (state.data?.point ? 2 * MINUTE : 0),
  });

  const finding = useMutation({
    mutationFn: locate,
    onSuccess(found) {
      client.setQueryData(FIX, found);
      if (found.point) setRegionId(null);
    },
  });

  const point: Point | null = region ?? fix?.point ?? null;
  return {
    point,
    region,
    /** Why the device's position is not known. */
    trouble: fix?.trouble ?? null,
    /** Still waiting for the first answer, for 5 s at most. */
    pending: !region && !fix,
    chooseRegion: ({ id }: Region) => setRegionId(id),
    /** Switches to the device's position, if there is one. */
    findMe: finding.mutateAsync,
    finding: finding.isPending,
  };
}

export type Place = ReturnType<typeof usePlace>;
