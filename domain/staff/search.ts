// Finding a booking by its code, a name or the end of a number.
import { localNumber } from '../member/phone';
import type { BookingContact } from '../records/booking';

const squeezed = (text: string) => text.normalize('NFKC').replace(/[\s-]/g, '').toLowerCase();

/** Six digits are a booking code. Anything else is looked for in names and numbers. */
export function readSearch(typed: string) {
  const text = squeezed(typed);
  const isCode = /^\d{6}$/.test(text);
  return { code: isCode ? text : null, words: isCode ? '' : text };
}

export const contactMatches = ({ name, phone }: BookingContact, words: string) =>
  squeezed(name ?? '').includes(words) ||
  (phone !== null &&
    words.length >= 4 &&
    [phone, squeezed(localNumber(phone))].some((form) => form.endsWith(words)));
