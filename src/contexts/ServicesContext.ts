import type { Billing } from '@/services/billing';
import type { Push } from '@/services/push';
import { createContext } from 'react';

/** A feature whose service is missing is not offered. */
export interface AppServices {
  billing?: Billing;
  push?: Push;
}

export const ServicesContext = createContext<AppServices>({});
