import { MAX_HEADCOUNT } from '@domain/booking/limits';
import { GRADES, type BaySummary, type Venue } from '@domain/records/venue';
import type { SheetVenue } from '../sheet/venueOfRow';

type BayCounts = SheetVenue['bayCounts'];

/** The bays past the sheet's count of each grade: those with the highest numbers. */
const surplusBays = ({ bays }: Venue, counts: BayCounts) =>
  GRADES.flatMap((grade) => bays.filter((bay) => bay.grade === grade).slice(counts[grade] ?? 0));

function lowestFreeLabel(bays: BaySummary[]) {
  const taken = new Set(bays.map((bay) => bay.label));
  let number = 1;
  while (taken.has(String(number))) number += 1;
  return String(number);
}

/** Adds and removes bays to match the counts. A bay that stays keeps its id, grade and label. */
export function reviseBays(venue: Venue, counts: BayCounts, baysIssued: number, bookedIds: string[]) {
  const surplus = surplusBays(venue, counts);
  const spared = surplus.filter((bay) => bookedIds.includes(bay.id));
  const removed = surplus.filter((bay) => !spared.includes(bay));
  const bays = venue.bays.filter((bay) => !removed.includes(bay));
  const added: BaySummary[] = [];
  for (const grade of GRADES) {
    while (bays.filter((bay) => bay.grade === grade).length < (counts[grade] ?? 0)) {
      const id = `${venue.id}-${baysIssued + added.length + 1}`;
      const bay = { id, label: lowestFreeLabel(bays), grade, maxPlayers: MAX_HEADCOUNT };
      added.push(bay);
      bays.push(bay);
    }
  }
  return { bays: bays.sort((a, b) => Number(a.label) - Number(b.label)), added, removed, spared };
}
