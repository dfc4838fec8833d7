import type { SheetSettings } from '@domain/records/operator';
import { GRADES } from '@domain/records/venue';
import { weekdayNamesOf } from '../typed/weekdays';

interface Setting {
  name: string;
  /** In words, which also serve to compare it. */
  valueIn(settings: SheetSettings): string | undefined;
  takeFrom(sheet: SheetSettings, current: SheetSettings): Partial<SheetSettings>;
}

const SETTINGS: Setting[] = [
  {
    // One setting: the staff's opening with the sheet's closing would be hours that nobody chose.
    name: 'hours',
    valueIn: ({ openTime, closeTime }) => `${openTime}–${closeTime}`,
    takeFrom: ({ openTime, closeTime }) => ({ openTime, closeTime }),
  },
  {
    name: 'days off',
    valueIn: ({ daysOff }) => weekdayNamesOf(daysOff) || 'none',
    takeFrom: ({ daysOff }) => ({ daysOff }),
  },
  {
    name: 'minutes a game',
    valueIn: ({ minutesPerGame }) => String(minutesPerGame),
    takeFrom: ({ minutesPerGame }) => ({ minutesPerGame }),
  },
  ...GRADES.map((grade): Setting => ({
    name: `${grade} price`,
    valueIn: ({ pricePerGame }) => pricePerGame[grade]?.toLocaleString('en'),
    takeFrom: (sheet, { pricePerGame }) => ({
      pricePerGame: { ...pricePerGame, [grade]: sheet.pricePerGame[grade] },
    }),
  })),
];

/**
 * Takes each setting from the sheet, unless it differs from what was `imported` last: then staff changed it.
 * A price outlives its grade's last bay, because passes of that grade are valued by it.
 */
export function mergeSettings<Current extends SheetSettings>(
  current: Current,
  imported: SheetSettings,
  sheet: SheetSettings,
) {
  let merged = current;
  const changes: string[] = [];
  const kept: string[] = [];
  for (const { name, valueIn, takeFrom } of SETTINGS) {
    const [now, wanted] = [valueIn(current), valueIn(sheet)];
    if (wanted === undefined || wanted === now) continue;
    if (now === undefined || now === valueIn(imported)) {
      merged = { ...merged, ...takeFrom(sheet, merged) };
      changes.push(`${name}: ${now ?? 'none'} → ${wanted}`);
    } else {
      kept.push(`${name} ${now}, set by staff; the sheet says ${wanted}`);
    }
  }
  return { merged, changes, kept };
}
