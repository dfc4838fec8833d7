import { nicknameKeyOf, parseNickname } from '@domain/member/nickname';
import { contactsOfMember } from '@domain/queries/accounts';
import { refuse } from '@domain/refusal';
import { DAY } from '@domain/time';
import type { Handler } from '../calls/handler';
import { activeMember } from '../members/activeMember';
import { countAgainst } from '../store/rateLimit';
import { patchEach } from '../store/reviseEach';
import { transact } from '../store/transact';
import { renameMember } from '../together/renameMember';

/** Each change rewrites every copy of the name. */
const CHANGES_A_DAY = 5;

export const changeNickname: Handler<'changeNickname'> = async (server, input, { id }) => {
  const nickname = parseNickname(input.nickname) ?? refuse('invalid-nickname');
  await transact(server, async (work) => {
    const member = activeMember(await work.find('users', id));
    await countAgainst(work, [{ key: `nicknames of ${id}`, most: CHANGES_A_DAY, per: DAY }]);
    work.put('users', { ...member, nickname, nicknameKey: nicknameKeyOf(nickname) });
  });
  await Promise.all([
    renameMember(server, id, nickname),
    patchEach(server, contactsOfMember(id), { name: nickname }),
  ]);
  return {};
};
