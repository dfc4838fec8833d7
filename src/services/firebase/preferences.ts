import type { MemberPreferences } from '@domain/records/member';
import { updateDoc } from 'firebase/firestore';
import { recordRef, rejectAsRefusal } from './records';

export const sendPreferences = (userId: string, change: Partial<MemberPreferences>) =>
  updateDoc(recordRef('users', userId), change).catch(rejectAsRefusal);
