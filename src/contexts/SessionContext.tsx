// Who is signed in, and their live user document.
import { useUserRecord } from '@/hooks/account/useUserRecord';
import { useUnsentPreferences } from '@/hooks/settings/usePreferences';
import { useDevice } from '@/hooks/useDevice';
import type { Live } from '@/hooks/useLive';
import { leaveDeletedAccount } from '@/services/account';
import { deviceStore } from '@/services/storage/deviceStore';
import type { User } from '@domain/records/member';
import { useIsRestoring } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

interface Session {
  stage: 'signedOut' | 'opening' | 'needsNickname' | 'member' | 'deleting' | 'deleted';
  record: Live<User | null>;
  /** With unsent settings applied. Outlasts the document, since screens render once more after it is deleted. */
  lastKnown: User | null;
}

const SessionContext = createContext<Session | null>(null);

function signedInStage(user: User | null | undefined, wasMember: boolean): Session['stage'] {
  if (user === undefined) return 'opening';
  if (user === null) return wasMember ? 'deleting' : 'needsNickname';
  return user.deletingSince ? 'deleting' : 'member';
}

export function SessionProvider({ children }: PropsWithChildren) {
  const uid = useDevice((device) => device.uid);
  const signedOutStage = useDevice((device) => (device.accountDeleted ? 'deleted' : 'signedOut'));
  const record = useUserRecord(uid);
  const [unsent] = useUnsentPreferences();
  const [lastHeard, setLastHeard] = useState<User | null>(null);
  if (record.data && record.data !== lastHeard) setLastHeard(record.data);
  const lastKnown = useMemo(() => lastHeard && { ...lastHeard, ...unsent }, [lastHeard, unsent]);

  const { textScale, language } = lastKnown ?? {};
  useEffect(() => {
    if (textScale && language) deviceStore.setState({ textScale, language });
  }, [textScale, language]);

  // Also when it was deleted on another phone, or finished by the sweep.
  const deletedUid = record.data === null ? lastHeard?.id : undefined;
  useEffect(() => {
    if (deletedUid) void leaveDeletedAccount(deletedUid);
  }, [deletedUid]);

  const stage = uid ? signedInStage(record.data, lastHeard !== null) : signedOutStage;
  return (
    !useIsRestoring() && <SessionContext value={{ stage, record, lastKnown }}>{children}</SessionContext>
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
