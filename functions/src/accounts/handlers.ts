import type { accountCalls } from '@domain/calls/account';
import type { HandlersOf } from '../calls/handler';
import { changeNickname } from './changeNickname';
import { eraseAccount } from './eraseAccount';

export const accountHandlers: HandlersOf<typeof accountCalls> = {
  changeNickname,
  async deleteAccount(server, _input, { id }) {
    await eraseAccount(server, id);
    return {};
  },
};
