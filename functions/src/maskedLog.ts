import type { Services } from './server';

type Log = Services['log'];

const MOBILE_NUMBER = /(?:\+82[ -]?0?|(?<![\da-f])0)10[ -]?\d{4}[ -]?\d{4}(?![\da-f])/g;
const SIX_DIGIT_CODE = /(?<![\w-])\d{6}(?![\w-])/g;

const mask = (text: string) => text.replace(MOBILE_NUMBER, '[number]').replace(SIX_DIGIT_CODE, '[code]');

function maskTexts(_key: string, value: unknown) {
  const fact = value instanceof Error ? value.stack : value;
  return typeof fact === 'string' ? mask(fact) : fact;
}

/** Our own lines hold no numbers or codes, but Firestore's and vendors' errors quote paths and requests. */
export function maskedLog(log: Log): Log {
  const at =
    (level: keyof Log) =>
    (message: string, facts: object = {}) =>
      log[level](mask(message), JSON.parse(JSON.stringify(facts, maskTexts)) as object);
  return { info: at('info'), warn: at('warn'), error: at('error') };
}
