// Sets scenes through the server's own code. Sample data, tests and benchmarks all build on it.
import type { CallInput, CallName } from '@domain/calls';
import { newMember, staffLink } from '@domain/member/newMember';
import { earnedLot } from '@domain/money/points';
import type { CollectionName, Collections } from '@domain/records/collections';
import type { User } from '@domain/records/member';
import type { Venue } from '@domain/records/venue';
import type { Coupon, Pass, PassProduct } from '@domain/records/wallet';
import { dayOf, shiftDay, type Instant } from '@domain/time';
import { answerCall } from '@functions/calls/answerCall';
import type { Server } from '@functions/server';
import { readRecord, readRecords } from '@functions/store/reads';
import { transact } from '@functions/store/transact';
import { setPointLots } from '@functions/wallet/pointLedger';
import { randomInt, randomUUID } from 'node:crypto';
import { sketchVenue, type VenueSketch } from './sketchVenue';

export function stageOn(server: Server) {
  const now = () => server.clock.now();
  const put = async <Name extends CollectionName>(name: Name, record: Collections[Name]) => {
    await server.db.collection(name).doc(record.id).set(record);
    return record;
  };
  const call = <Name extends CallName>(caller: { id: string } | null, name: Name, data: CallInput<Name>) =>
    answerCall(server, name, { uid: caller?.id, address: '127.0.0.1', data });

  return {
    server,
    now,
    put,
    call,
    get: <Name extends CollectionName>(name: Name, id: string) => readRecord(server, name, id),
    all: <Name extends CollectionName>(collection: Name) => readRecords(server, { collection }),

    async addVenue(sketch: VenueSketch = {}) {
      const venue = sketchVenue({ updatedAt: now(), ...sketch });
      await Promise.all(
        venue.bays.map((bay) =>
          put('bays', { ...bay, venueId: venue.id, state: 'free', stateUpdatedAt: now() }),
        ),
      );
      return put('venues', venue);
    },

    /** Numbers start 010-0, which no carrier issues. */
    async addMember({
      id = randomUUID(),
      nickname = '견본',
      phone = `+82100${randomInt(1e6, 1e7)}`,
      ...rest
    }: Partial<User> = {}) {
      await put('phoneAccounts', { id: phone, userId: id, grantedVenueId: null });
      return put('users', {
        ...newMember({ id, nickname, phone }, now()),
        ...staffLink(rest.staffVenueId ?? null),
        ...rest,
      });
    },

    /** Two standard games for two, paid at the venue at the list price, unless `wishes` say otherwise. */
    async book(
      member: { id: string },
      venue: Venue,
      start: Instant,
      wishes: Partial<CallInput<'createBooking'>> = {},
    ) {
      const { games = 2, grade = 'standard' } = wishes;
      const expectedTotal = (venue.pricePerGame[grade] ?? 0) * games;
      const usual = { id: randomUUID(), venueId: venue.id, start, games, grade, headcount: 2, expectedTotal };
      return (await call(member, 'createBooking', { ...usual, cashMethod: 'onSite', ...wishes })).booking;
    },

    givePoints: (
      { id }: { id: string },
      points: number,
      expiresAt = earnedLot(points, dayOf(now())).expiresAt,
    ) =>
      transact(server, async (work) => {
        const { pointLots } = await work.require('users', id);
        await setPointLots(work, id, [...pointLots, { points, expiresAt }], { reason: 'earn', expiresAt });
      }),

    giveCoupon: (member: { id: string }, sketch: Partial<Coupon> = {}) =>
      put('coupons', {
        id: randomUUID(),
        userId: member.id,
        title: '새해 맞이 쿠폰',
        kind: 'amount',
        value: 2000,
        minSpend: 10000,
        validUntil: shiftDay(dayOf(now()), 24),
        usedBookingId: null,
        ...sketch,
      }),

    addPassProduct: (venue: Venue, sketch: Partial<PassProduct> = {}) =>
      put('passProducts', {
        id: randomUUID(),
        venueId: venue.id,
        venueName: venue.name,
        grade: 'standard',
        games: 10,
        price: 45000,
        validDays: 90,
        retired: false,
        ...sketch,
      }),

    /** As if sold at the counter. */
    givePass: (member: { id: string }, venue: Venue, sketch: Partial<Pass> = {}) =>
      put('passes', {
        id: randomUUID(),
        userId: member.id,
        venueId: venue.id,
        venueName: venue.name,
        grade: 'standard',
        gamesTotal: 10,
        gamesLeft: 10,
        gamesRefunded: 0,
        paymentId: null,
        code: String(randomInt(1e5, 1e6)),
        price: 45000,
        purchasedAt: now(),
        validUntil: shiftDay(dayOf(now()), 90),
        ...sketch,
      }),
  };
}

export type Stage = ReturnType<typeof stageOn>;

/** The same stage with its clock stopped at another time, for building history. */
export const stageAt = ({ server }: Stage, at: Instant) => stageOn({ ...server, clock: { now: () => at } });
