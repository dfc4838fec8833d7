import { randomUUID } from 'node:crypto';
import type { Work } from '../store/Work';

/** The number's account, made with a random uid if it has none. */
export const accountOfPhone = async (work: Work, phone: string) =>
  (await work.find('phoneAccounts', phone)) ??
  work.put('phoneAccounts', { id: phone, userId: randomUUID(), grantedVenueId: null });
