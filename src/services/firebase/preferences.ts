import type { MemberPreferences } from '@domain/records/member';
import { loadFirestore } from './loadFirestore';
import { getRecordRef, rejectAsRefusal } from './records';

export async function sendPreferences(userId: string, change: Partial<MemberPreferences>) {
  const sdk = await loadFirestore();
  await sdk.updateDoc(getRecordRef(sdk, 'users', userId), change).catch(rejectAsRefusal);
}
