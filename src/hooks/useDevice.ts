import { deviceStore, type DeviceState } from '@/services/storage/deviceStore';
import { useStore } from 'zustand';

export const useDevice = <Part>(pick: (device: DeviceState) => Part) => useStore(deviceStore, pick);
