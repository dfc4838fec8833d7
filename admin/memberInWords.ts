import { localNumber } from '@domain/member/phone';
import type { Server } from '@functions/server';
import { readRecord } from '@functions/store/reads';

/** Nicknames are not unique, and the operator may have to call. */
export async function memberInWords(server: Server, userId: string | null) {
  const member = userId && (await readRecord(server, 'users', userId));
  return member ? `${member.nickname} (${localNumber(member.phone)})` : 'someone with no account';
}
