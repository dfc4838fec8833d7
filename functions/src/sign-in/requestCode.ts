import { parseMobile } from '@domain/member/phone';
import { issueCode, SIGN_IN_CODE_LENGTH } from '@domain/member/signInCode';
import { refuse } from '@domain/refusal';
import { DAY, HOUR } from '@domain/time';
import { randomInt } from 'node:crypto';
import type { Handler } from '../calls/handler';
import { keyedHash } from '../keyedHash';
import { countAgainst, type RateLimit } from '../store/rateLimit';
import { transact } from '../store/transact';

const textLimits = (phone: string, address: string): RateLimit[] => [
  { key: `texts to ${phone}`, most: 10, per: DAY },
  { key: `texts from ${address}`, most: 60, per: HOUR },
  { key: 'texts', most: 20_000, per: DAY },
];

export const requestCode: Handler<'requestCode'> = async (server, input, { address }) => {
  const phone = parseMobile(input.phone) ?? refuse('invalid-phone');
  if (!server.sms) {
    server.log.error('Sign-in is unavailable: the functions entry was handed no SMS sender');
    refuse('sms-unavailable');
  }
  const id = keyedHash(server, 'number', phone);
  const digits = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const limits = textLimits(phone, address);

  // Every request touches the overall counter, so they share one queue.
  const { previous, issued } = await transact(
    server,
    async (work) => {
      const previous = await work.find('signInCodes', id);
      const issued = issueCode(previous, id, keyedHash(server, 'code', phone, digits), work.now);
      await countAgainst(work, limits);
      return { previous, issued: work.put('signInCodes', issued) };
    },
    'texts',
  );

  try {
    await server.sms.send(phone, `[파크한판] 인증번호 ${digits}\n3분 안에 입력해 주세요.`);
  } catch (error) {
    // A vendor's error may quote the number or the text.
    server.log.error('A text was not sent', { error: String(error).replace(/\d[\d -]{3,}/g, '#') });
    await transact(
      server,
      async (work) => {
        const stored = await work.find('signInCodes', id);
        if (stored?.codeHash === issued.codeHash) {
          work.put('signInCodes', {
            ...(previous ?? { ...stored, codeHash: null }),
            failures: stored.failures,
          });
        }
        await countAgainst(work, limits, -1);
      },
      'texts',
    );
    refuse('sms-unavailable');
  }
  return { expiresAt: issued.expiresAt, resendAt: issued.resendAt };
};
