import { watchForeground } from '@/services/device/foreground';
import { useOnline } from '@/utils/online';
import { useEffect, useEffectEvent } from 'react';

/** Calls `send` while something is unsent: when it changes, on reconnecting, and on return to the foreground. */
export function useSendWhenConnected<Unsent>(unsent: Unsent | null, send: (unsent: Unsent) => void) {
  const online = useOnline();
  const sendNow = useEffectEvent(send);
  useEffect(() => {
    if (!online || unsent === null) return;
    sendNow(unsent);
    return watchForeground((inForeground) => inForeground && sendNow(unsent));
  }, [online, unsent]);
}
