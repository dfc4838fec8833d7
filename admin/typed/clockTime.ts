import { DAY, MINUTE, type ClockTime } from '@domain/time';
import { complain } from '../Complaint';
import { compactOf, type Cell } from './text';

/** The first of the twelve hours that each word can mean: 밤 10시 is 22:00, and 밤 1시 is 01:00. */
const FIRST_HOUR = { 오전: 0, 새벽: 0, 아침: 0, am: 0, 낮: 7, 오후: 12, pm: 12, 저녁: 13, 밤: 18 };
const PART_OF_DAY = new RegExp(Object.keys(FIRST_HOUR).join('|'));
const NEXT_DAY = /^(익일|다음날)/;
const SPELLINGS = [/^(\d\d?):(\d\d)(?::00)?$/, /^(\d\d?)시(?:(\d\d?)분?)?$/, /^(\d\d?)(\d\d)?$/];
/** Hours after midnight may run on: 26:00 is 02:00. */
const LAST_HOUR = 30;

const clockTimeAt = (sinceMidnight: number): ClockTime =>
  new Date(Math.round(sinceMidnight / MINUTE) * MINUTE).toISOString().slice(11, 16);

export function readClockTime(cell: Cell): ClockTime {
  // A time cell is a fraction of the spreadsheet's first day, which is in 1899 or 1904.
  if (cell instanceof Date && cell.getUTCFullYear() <= 1904) return clockTimeAt(cell.getTime());
  if (typeof cell === 'number' && cell >= 0 && cell < 1) return clockTimeAt(cell * DAY);
  if (cell === 1) complain('could be 01:00 or, as a time cell, 24:00; type 01:00 or 00:00');

  const typed = compactOf(cell).replace('자정', '밤12시').replace('정오', '낮12시').replace('시반', '시30분');
  const part = PART_OF_DAY.exec(typed)?.[0] as keyof typeof FIRST_HOUR | undefined;
  const digits = typed.replace(NEXT_DAY, '').replace(PART_OF_DAY, '');
  const [, hours, minutes = 0] = SPELLINGS.map((spelling) => spelling.exec(digits)).find(Boolean) ?? [];
  if (!hours || Number(hours) > LAST_HOUR || Number(minutes) > 59) {
    complain('is not a time such as 09:00, 22:30 or 오후 10시');
  }
  const hour = part ? FIRST_HOUR[part] + ((Number(hours) + 24 - FIRST_HOUR[part]) % 12) : Number(hours);
  if (Number(hours) > 12 && hour !== Number(hours)) complain(`is not in the ${part} hours`);
  return clockTimeAt((hour * 60 + Number(minutes)) * MINUTE);
}

/** People write "10시" for a 22:00 close and "오후 12시" for midnight, so those are asked about. */
export function readClosingTime(cell: Cell): ClockTime {
  const time = readClockTime(cell);
  const typed = typeof cell === 'string' || Number.isInteger(cell) ? compactOf(cell) : time;
  const meansIt = /^0|오전|새벽|아침|am|낮|정오|익일|다음날/.test(typed) || parseInt(typed, 10) > 24;
  if (time >= '05:00' && time < '13:00' && !meansIt) {
    complain('could be by day or at night; write it like 22:00, 24:00, 오후 10시 or 오전 10시');
  }
  return time;
}
