import { watchForeground } from '@/services/device/foreground';
import { deviceStore } from '@/services/storage/deviceStore';
import { SECOND, type Instant } from '@domain/time';
import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

/** The server's time, renewed on a timer and on return from the background. */
export function useNow(renewEvery = 30 * SECOND): Instant {
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const clockOffset = useDevice((device) => device.clockOffset);
  useEffect(() => {
    const renew = () => setDeviceTime(Date.now());
    const timer = setInterval(renew, renewEvery);
    const stops = [watchForeground(renew), deviceStore.subscribe(renew), () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, [renewEvery]);
  return deviceTime + clockOffset;
}
