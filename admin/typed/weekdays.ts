import { complain } from '../Complaint';
import { compactOf, saysNone, type Cell } from './text';

const KOREAN = '일월화수목금토';
const ENGLISH = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const ENGLISH_NAME = new RegExp(`(${ENGLISH.join('|')})(?:(?:s|nes|rs|ur)?day)?`, 'g');

export const weekdayNamesOf = (days: number[]) =>
  [...KOREAN].filter((_, day) => days.includes(day)).join(', ');

function through(first: string, last: string) {
  const fromFirst = KOREAN.repeat(2).slice(KOREAN.indexOf(first));
  return fromFirst.slice(0, fromFirst.indexOf(last) + 1);
}

/** Weekly days off in order, 0 for Sunday. */
export function readDaysOff(cell: Cell): number[] {
  if (saysNone(cell) || /^(연중)?무휴$|^휴무없음$/.test(compactOf(cell))) return [];
  const letters = compactOf(cell)
    .replace(ENGLISH_NAME, (_name, short: string) => KOREAN.charAt(ENGLISH.indexOf(short)))
    .replace(/매주|요일|정기|휴무|[,;/·.]/g, '')
    .replace(/([일월화수목금토])[~-]([일월화수목금토])/g, (_range, first: string, last: string) =>
      through(first, last),
    );
  const days = [...new Set(letters)].map((letter) => KOREAN.indexOf(letter)).sort();
  if (days.length === 0 || days.includes(-1)) {
    complain('is not weekly days such as 월 or 토, 일; staff set single closed dates in the app');
  }
  return days.length < KOREAN.length ? days : complain('leaves no day open; hide the venue instead');
}
