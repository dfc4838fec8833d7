import type { NoticeKind } from '../records/notice';
import { dayOf, earliest, HOUR, instantOf, shiftDay, type Instant } from '../time';
import { cancelDeadline } from './lifecycle';

const EVENING = '18:00';
const LAST_CALL_LEAD = 3 * HOUR;

export const nextReminderAt = (start: Instant, now: Instant) =>
  earliest([instantOf(shiftDay(dayOf(start), -1), EVENING), start - LAST_CALL_LEAD].filter((at) => at > now));

/** Null when a late sweep would make the reminder's words untrue. */
export function reminderKindAt(start: Instant, now: Instant): NoticeKind | null {
  if (now >= start - LAST_CALL_LEAD) return now <= cancelDeadline(start) ? 'threeHoursBefore' : null;
  return shiftDay(dayOf(now), 1) === dayOf(start) ? 'dayBefore' : null;
}
