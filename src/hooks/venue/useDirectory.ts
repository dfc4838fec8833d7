// The device's venue directory: shown from storage at once, and brought up to date whenever a screen of it is opened.
import { useMember } from '@/contexts/SessionContext';
import { serverNow } from '@/services/clock';
import { readRecords } from '@/services/firebase/records';
import { loadDirectory, storeDirectory } from '@/services/storage/venueStorage';
import type { Loadable } from '@/utils/loadable';
import { catchUp, type Directory } from '@domain/venue/directory';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const directoryOf = (uid: string) =>
  queryOptions({
    queryKey: ['venueDirectory'],
    queryFn: () => loadDirectory(uid),
    staleTime: 'static',
    gcTime: Infinity,
    networkMode: 'always',
    structuralSharing: false,
  });

async function bringUpToDate(client: QueryClient, uid: string) {
  const known = await client.ensureQueryData(directoryOf(uid));
  let latest = known;
  try {
    await catchUp(known, {
      now: serverNow(),
      read: readRecords,
      onProgress(directory) {
        latest = directory;
        client.setQueryData(directoryOf(uid).queryKey, directory);
      },
    });
  } finally {
    await storeDirectory(uid, latest, known);
  }
  return null;
}

export function useDirectory(): Loadable<Directory> {
  const uid = useMember().id;
  const { data } = useQuery(directoryOf(uid));
  const { error, refetch } = useQuery({
    queryKey: ['venueChanges'],
    queryFn: ({ client }) => bringUpToDate(client, uid),
    enabled: useIsFocused(),
  });
  return { data, error, refetch };
}

/** What the device already holds of a venue. One that the server says is `gone` leaves the directory. */
export function useStoredListing(venueId: string, gone: boolean) {
  const uid = useMember().id;
  const client = useQueryClient();
  const { data: directory } = useQuery(directoryOf(uid));
  const listing = directory?.listings.find(({ id }) => id === venueId);
  useEffect(() => {
    if (!gone || !directory || !listing) return;
    const without = { ...directory, listings: directory.listings.filter((other) => other !== listing) };
    client.setQueryData(directoryOf(uid).queryKey, without);
    void storeDirectory(uid, without, directory);
  }, [client, uid, gone, directory, listing]);
  // If the venue is listed again, a remembered "gone" must not drop it a second time.
  useEffect(
    () => (gone ? () => client.removeQueries({ queryKey: ['venues', venueId] }) : undefined),
    [client, gone, venueId],
  );
  return gone ? undefined : listing;
}
