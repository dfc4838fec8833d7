// Who is signed in, and their live user document.
import { useDevice } from '@/hooks/useDevice';
import { useLiveRecord, type Live } from '@/hooks/useLive';
import { deviceStore } from '@/services/storage/deviceStore';
import type { User } from '@domain/records/member';
import { useIsRestoring } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

interface Session {
  stage: 'signedOut' | 'opening' | 'needsNickname' | 'member';
  record: Live<User | null>;
  /** Outlasts the document, since screens render once more after an account is deleted. */
  lastKnown: User | null;
}

const SessionContext = createContext<Session | null>(null);

function stageOf(uid: string | null, user: User | null | undefined): Session['stage'] {
  if (!uid) return 'signedOut';
  if (user === undefined) return 'opening';
  return user ? 'member' : 'needsNickname';
}

export function SessionProvider({ children }: PropsWithChildren) {
  const uid = useDevice((device) => device.uid);
  const record = useLiveRecord('users', uid, { stored: true });
  const [lastKnown, setLastKnown] = useState<User | null>(null);
  if (record.data && record.data !== lastKnown) setLastKnown(record.data);

  const { textScale, language } = record.data ?? {};
  useEffect(() => {
    if (textScale && language) deviceStore.setState({ textScale, language });
  }, [textScale, language]);

  return (
    !useIsRestoring() && (
      <SessionContext value={{ stage: stageOf(uid, record.data), record, lastKnown }}>
        {children}
      </SessionContext>
    )
  );
}

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider');
  return session;
}

/** For screens that only members reach. */
export function useMember() {
  const { lastKnown } = useSession();
  if (!lastKnown) throw new Error('useMember needs a signed-in member');
  return lastKnown;
}
