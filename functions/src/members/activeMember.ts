import type { User } from '@domain/records/member';
import { refuse } from '@domain/refusal';

/** A token outlives its account by up to an hour, so the user document decides. */
export const activeMember = (user: User | null): User =>
  user && !user.deletingSince ? user : refuse('signed-out');
