import * as v from 'valibot';
import { contract } from './contract';

export const accountCalls = {
  changeNickname: contract('member', v.object({ nickname: v.pipe(v.string(), v.maxLength(200)) })).answers(),
  /** Not `member`, which a deletion that failed halfway has already ended. */
  deleteAccount: contract('verified', v.object({ confirmed: v.literal(true) })).answers(),
};
