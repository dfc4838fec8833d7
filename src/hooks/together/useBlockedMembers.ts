import { useMember } from '@/contexts/SessionContext';
import { call } from '@/services/firebase/calls';
import { mapLoaded } from '@/utils/loadable';
import { useQuery } from '@tanstack/react-query';

/** The member's document lists only ids, so the server is asked for the nicknames. */
export function useBlockedMembers() {
  const { blockedIds } = useMember();
  const named = useQuery({
    queryKey: ['blockedMembers'],
    queryFn: () => call('listBlockedMembers', {}),
    gcTime: 0,
  });
  return mapLoaded(named, ({ members }) =>
    members
      .filter(({ userId }) => blockedIds.includes(userId))
      .map((person) => ({ ...person, id: person.userId })),
  );
}
