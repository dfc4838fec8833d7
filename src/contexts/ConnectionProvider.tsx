// Online means that the device has a network and that Firestore is being answered.
import { useServiceInfo } from '@/hooks/useServiceInfo';
import { watchForeground } from '@/services/device/foreground';
import { watchNetwork } from '@/services/device/network';
import { reconnectNow } from '@/services/firebase/reconnect';
import { OnlineContext } from '@/utils/online';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { useSession } from './SessionContext';

export function ConnectionProvider({ children }: PropsWithChildren) {
  const [hasNetwork, setHasNetwork] = useState(true);
  const { record } = useSession();
  const online = hasNetwork && !record.isStale;
  const retryIfCutOff = useEffectEvent(() => void (record.isStale && reconnectNow()));
  useEffect(() => watchNetwork(setHasNetwork), []);
  useEffect(() => {
    if (!hasNetwork) return;
    retryIfCutOff();
    return watchForeground((inForeground) => inForeground && retryIfCutOff());
  }, [hasNetwork]);
  useEffect(() => onlineManager.setEventListener((setOnline) => void setOnline(online)), [online]);
  useServiceInfo();
  return <OnlineContext value={online}>{children}</OnlineContext>;
}
