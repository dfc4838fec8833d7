// Online means that the device has a network and that Firestore is being answered.
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { watchNetwork } from '@/services/device/network';
import { OnlineContext } from '@/utils/online';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useSession } from './SessionContext';

export function ConnectionProvider({ children }: PropsWithChildren) {
  const [hasNetwork, setHasNetwork] = useState(true);
  const { record } = useSession();
  const online = hasNetwork && !record.isStale;
  useEffect(() => watchNetwork(setHasNetwork), []);
  useEffect(() => onlineManager.setEventListener((setOnline) => void setOnline(online)), [online]);
  useServiceInfo();
  return <OnlineContext value={online}>{children}</OnlineContext>;
}
