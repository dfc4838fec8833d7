import { quote } from '../money/price';
import type { Booking } from '../records/booking';
import type { BaySummary, Venue } from '../records/venue';
import { refuse } from '../refusal';
import { playPeriod } from '../schedule/availability';
import type { Instant } from '../time';

type Particulars = Pick<
  Booking,
  'id' | 'day' | 'code' | 'spanRef' | 'source' | 'requestDigest' | 'start' | 'games' | 'headcount'
>;

/** A guest's confirmed pay-at-venue booking at the list price: what every other kind starts from. */
export function newBooking(venue: Venue, bay: BaySummary, particulars: Particulars, now: Instant): Booking {
  const pricePerGame = venue.pricePerGame[bay.grade] ?? refuse('no-such-bay');
  return {
    ...particulars,
    ...playPeriod(particulars.start, particulars.games, venue.minutesPerGame),
    userId: null,
    venueId: venue.id,
    bayId: bay.id,
    status: 'confirmed',
    payMethod: 'onSite',
    amount: quote({ pricePerGame, games: particulars.games }).total,
    couponId: null,
    passUseId: null,
    paidAt: null,
    createdAt: now,
    updatedAt: now,
    scheduleDays: [],
    venueName: venue.name,
    venueAddress: venue.address,
    venuePhone: venue.phone,
    bayLabel: bay.label,
    grade: bay.grade,
    pricePerGame,
    minutesPerGame: venue.minutesPerGame,
    passId: null,
    passGames: 0,
    couponDiscount: 0,
    pointsUsed: 0,
    pointLotsUsed: [],
    earning: null,
    paymentId: null,
    paidOnline: 0,
    counterPayments: [],
    refund: null,
    counterRefundDue: false,
    holdUntil: null,
    checkedInAt: null,
    seatedAt: null,
    cancellation: null,
    staffNewsAt: null,
    remindAt: null,
    dueAt: null,
    hostNickname: null,
    companions: [],
    invitedIds: [],
    memberIds: [],
    joinId: null,
  };
}
