// The one gate in front of every callable: access, then input, then the handler.
import { contracts, type CallName, type CheckedInput, type Contracts } from '@domain/calls';
import type { Access } from '@domain/calls/contract';
import { refuse } from '@domain/refusal';
import * as v from 'valibot';
import { activeMember } from '../members/activeMember';
import type { Server } from '../server';
import { readRecord } from '../store/reads';
import type { Callers } from './handler';
import { handlers } from './handlers';

interface IncomingCall {
  uid: string | undefined;
  address: string;
  data: unknown;
}

async function admit(
  server: Server,
  access: Access,
  { uid, address }: IncomingCall,
): Promise<Callers[Access]> {
  if (access === 'anyone') return { address };
  if (!uid) refuse('signed-out');
  if (access === 'verified') return { id: uid };
  const member = activeMember(await readRecord(server, 'users', uid));
  if (access === 'staff' && !member.staffVenueId) refuse('not-staff');
  return member;
}

export async function answerCall<Name extends CallName>(server: Server, name: Name, incoming: IncomingCall) {
  const { access, input } = contracts[name];
  const caller = (await admit(server, access, incoming)) as Callers[Contracts[Name]['access']];
  const parsed = v.safeParse(input, incoming.data, { abortEarly: true });
  if (!parsed.success) refuse('invalid-input', { field: v.getDotPath(parsed.issues[0]) ?? '' });
  const answer = await handlers[name](server, parsed.output as CheckedInput<Name>, caller);
  return { ...answer, serverNow: server.clock.now() };
}
