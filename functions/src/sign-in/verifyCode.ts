import { parseMobile } from '@domain/member/phone';
import { findSignInCode, judgeGuess } from '@domain/member/signInCode';
import { Refusal, refuse } from '@domain/refusal';
import type { Handler } from '../calls/handler';
import { keyedHash } from '../keyedHash';
import { accountOfPhone } from '../members/accountOfPhone';
import { transact } from '../store/transact';

export const verifyCode: Handler<'verifyCode'> = async (server, input) => {
  const phone = parseMobile(input.phone) ?? refuse('invalid-phone');
  const id = keyedHash(server, 'number', phone);
  const guessHash = keyedHash(
    server,
    'code',
    phone,
    findSignInCode(input.code) ?? refuse('invalid-input', { field: 'code' }),
  );

  const outcome = await transact(
    server,
    async (work) => {
      const { code, refusal } = judgeGuess(await work.find('signInCodes', id), guessHash, work.now);
      work.put('signInCodes', code);
      return refusal ?? (await accountOfPhone(work, phone));
    },
    id,
  );
  if (outcome instanceof Refusal) throw outcome;
  return { token: await server.auth.createCustomToken(outcome.userId) };
};
