/** A mobile number as people type it, in E.164; null unless it is 010 and eight digits. */
export function parseMobile(typed: string): string | null {
  const compact = typed.normalize('NFKC').replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, '');
  const subscriber = /^(?:\+820?|0)10(\d{8})$/.exec(compact)?.[1];
  return subscriber ? `+8210${subscriber}` : null;
}

/** `+821012345678` as `010-1234-5678`. */
export const localNumber = (e164: string) => e164.replace(/^\+82(2|\d{2})(\d{3,4})(\d{4})$/, '0$1-$2-$3');
