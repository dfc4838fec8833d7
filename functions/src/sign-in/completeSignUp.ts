import { newMember, staffLink } from '@domain/member/newMember';
import { parseNickname } from '@domain/member/nickname';
import { phoneAccountOf } from '@domain/queries/members';
import { refuse } from '@domain/refusal';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import { transact } from '../store/transact';

export const completeSignUp: Handler<'completeSignUp'> = (server, input, { id }) =>
  transact(server, async (work) => {
    const [account] = await work.query(phoneAccountOf(id));
    if (!account) refuse('signed-out');
    const existing = await work.find('users', id);
    if (existing) return { user: activeMember(existing) };
    const nickname = parseNickname(input.nickname) ?? refuse('invalid-nickname');
    return {
      user: work.put('users', {
        ...newMember({ id, phone: account.id, nickname }, work.now),
        ...staffLink(account.grantedVenueId),
        textScale: input.textScale,
        language: input.language,
      }),
    };
  });
