// What the device remembers apart from any member.
import type { Language, TextScale } from '@domain/records/member';
import type { Instant } from '@domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface DeviceState {
  /** Lets stored data show at once: Firebase names its user only after asking the network. */
  uid: string | null;
  textScale: TextScale;
  language: Language;
  clockOffset: number;
  /** The code being waited for, so that leaving to read the text keeps the step. */
  awaitedCode: { phone: string; expiresAt: Instant; resendAt: Instant; lockedUntil?: Instant } | null;
  /** Until the member has read that their account is gone. */
  accountDeleted: boolean;
}

export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      uid: null,
      textScale: 'L',
      language: 'ko',
      clockOffset: 0,
      awaitedCode: null,
      accountDeleted: false,
    }),
    {
      name: 'device',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
