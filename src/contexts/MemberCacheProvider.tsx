// One query cache a signed-in uid, so that nothing of one account reaches the next.
import { useDevice } from '@/hooks/useDevice';
import { watchForeground } from '@/services/device/foreground';
import { watchSignedInUid } from '@/services/firebase/session';
import { deviceStore } from '@/services/storage/deviceStore';
import { forgetMembersOtherThan, queryPersisterOf } from '@/services/storage/memberStorage';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

function MemberCache({ uid, children }: PropsWithChildren<{ uid: string | null }>) {
  const [client] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: 'always' } } }),
  );
  const [persister] = useState(() => queryPersisterOf(uid));
  useEffect(() => void forgetMembersOtherThan(uid), [uid]);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: Infinity,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) => meta?.stored === true && state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

export function MemberCacheProvider({ children }: PropsWithChildren) {
  const uid = useDevice((device) => device.uid);
  useEffect(
    () =>
      watchSignedInUid((signedIn) =>
        deviceStore.setState({
          uid: signedIn,
          ...(signedIn && { awaitedCode: null, accountDeleted: false }),
        }),
      ),
    [],
  );
  useEffect(() => watchForeground((inForeground) => focusManager.setFocused(inForeground)), []);
  return (
    <MemberCache key={uid} uid={uid}>
      {children}
    </MemberCache>
  );
}
