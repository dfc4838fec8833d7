import type { CallAnswer, CallName, CheckedInput, Contracts } from '@domain/calls';
import type { User } from '@domain/records/member';
import type { Server } from '../server';

/** What a handler knows of its caller at each level of access. */
export interface Callers {
  anyone: { address: string };
  verified: { id: string };
  member: User;
  staff: User & { staffVenueId: string };
}

export type Handler<Name extends CallName> = (
  server: Server,
  input: CheckedInput<Name>,
  caller: Callers[Contracts[Name]['access']],
) => Promise<CallAnswer<Name>>;

/** A handler for every contract of a group. */
export type HandlersOf<Group> = { [Name in keyof Group & CallName]: Handler<Name> };
