import { signOut } from './firebase/session';
import { deviceStore } from './storage/deviceStore';
import { eraseOutbox } from './storage/roundOutbox';

/** Signs out of an account that no longer exists, and drops the unsent rounds that a plain sign-out keeps. */
export async function leaveDeletedAccount(uid: string) {
  await eraseOutbox(uid);
  if (deviceStore.getState().uid !== uid) return;
  deviceStore.setState({ accountDeleted: true });
  await signOut();
}
