import type { Schedule, Venue } from '@domain/records/venue';
import { bayStatusAt, nextStateChange } from '@domain/schedule/bayState';
import { packSpans, scheduleIdOf, spansOf, type BaySpans, type Span } from '@domain/schedule/spans';
import { earliest, type Day } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import type { Work } from '../store/Work';
import { bookingCodeOf } from './bookingCode';

interface Page {
  stored: Schedule;
  storedSpans: BaySpans;
  spans: BaySpans;
  codesIssued: number;
}

/** A venue's schedules within one transaction. Every change to a bay's time goes through here. */
export class VenueBook {
  private readonly pages = new Map<Day, Page>();

  constructor(
    readonly work: Work,
    public venue: Venue,
  ) {}

  async spansOn(day: Day) {
    return (await this.pageOf(day)).spans;
  }

  async changeSpans(day: Day, bayId: string, change: (spans: Span[]) => Span[]) {
    const page = await this.pageOf(day);
    const changed = [...change(page.spans[bayId] ?? [])].sort((a, b) => a.start - b.start);
    page.spans = { ...page.spans, [bayId]: changed };
  }

  /** A booking's identity within a business day. */
  async issueCode(day: Day) {
    const page = await this.pageOf(day);
    const serial = page.codesIssued++;
    return {
      day,
      code: bookingCodeOf(this.work.server, page.stored.id, serial),
      spanRef: `${day.slice(2).replaceAll('-', '')}-${serial}`,
    };
  }

  /** Stores the schedules that changed or were due, and the bay states that follow from them. */
  async store() {
    const { now } = this.work;
    for (const { stored, storedSpans, spans, codesIssued } of this.pages.values()) {
      const isDue = stored.dueAt !== null && stored.dueAt <= now;
      if (spans === storedSpans && codesIssued === stored.codesIssued && !isDue) continue;
      // Until the schedule is due, time has changed nothing on the bays that were left alone.
      const affected = Object.entries(spans).filter(
        ([bayId, ofBay]) => isDue || ofBay !== storedSpans[bayId],
      );
      const repacked = Object.fromEntries(
        affected.map(([bayId, ofBay]) => [bayId, packSpans(ofBay, stored.day)]),
      );
      const dueAt = earliest([
        isDue ? null : stored.dueAt,
        ...affected.map(([, ofBay]) => nextStateChange(ofBay, now)),
      ]);
      this.work.put('schedules', {
        ...stored,
        bays: { ...stored.bays, ...repacked },
        codesIssued,
        updatedAt: now,
        dueAt,
      });

      for (const bay of this.venue.bays.filter(({ id }) => id in repacked)) {
        if (
          bayStatusAt(storedSpans[bay.id], stored.updatedAt).state === bayStatusAt(spans[bay.id], now).state
        )
          continue;
        // Any day's schedule can notice a change, but only today's knows the state.
        const today = await this.spansOn(businessDayAt(this.venue, now));
        const { state } = bayStatusAt(today[bay.id], now);
        this.work.put('bays', { ...bay, venueId: this.venue.id, state, stateUpdatedAt: now });
      }
    }
  }

  private async pageOf(day: Day) {
    const venueId = this.venue.id;
    const id = scheduleIdOf(venueId, day);
    const blank: Schedule = {
      id,
      venueId,
      day,
      bays: {},
      codesIssued: 0,
      updatedAt: this.work.now,
      dueAt: null,
    };
    const stored = (await this.work.find('schedules', id)) ?? blank;
    let page = this.pages.get(day);
    if (!page) {
      const spans = spansOf(stored);
      page = { stored, storedSpans: spans, spans, codesIssued: stored.codesIssued };
      this.pages.set(day, page);
    }
    return page;
  }
}
