// A device's token belongs to one member at a time.
import { holdersOfPushToken } from '@domain/queries/notices';
import type { User } from '@domain/records/member';
import { MAX_PUSH_TOKENS } from '@domain/together/limits';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import { readRecord } from '../store/reads';
import { transact } from '../store/transact';

const tokensBut = (token: string, { pushTokens }: User) => pushTokens.filter((other) => other !== token);

export const registerPushToken: Handler<'registerPushToken'> = (server, { token }, { id }) =>
  transact(server, async (work) => {
    for (const holder of await work.query(holdersOfPushToken(token)))
      work.put('users', { ...holder, pushTokens: tokensBut(token, holder) });
    const member = activeMember(await work.find('users', id));
    work.put('users', {
      ...member,
      pushTokens: [...tokensBut(token, member), token].slice(-MAX_PUSH_TOKENS),
    });
    return {};
  });

export const releasePushToken: Handler<'releasePushToken'> = async (server, { userId, token }) => {
  // Anyone may call, so only the token's bearer gets as far as locking the member's document.
  if (!(await readRecord(server, 'users', userId))?.pushTokens.includes(token)) return {};
  return transact(server, async (work) => {
    const holder = await work.find('users', userId);
    if (holder) work.put('users', { ...holder, pushTokens: tokensBut(token, holder) });
    return {};
  });
};
