// The one price function: the app previews with it and the server charges by it.
import type { CashMethod, PayMethod } from '../records/booking';
import { GRADES, type Grade, type Venue } from '../records/venue';
import type { Coupon, Pass } from '../records/wallet';
import type { Day } from '../time';

const PERCENT_ROUNDING = 10;

export interface PriceRequest {
  pricePerGame: number;
  games: number;
  pass?: Pick<Pass, 'gamesLeft'> | null;
  coupon?: Pick<Coupon, 'kind' | 'value' | 'minSpend'> | null;
  /** The most that the player wants to spend. */
  points?: number;
}

export interface Quote {
  listPrice: number;
  passGames: number;
  /** What a coupon's `minSpend` is tested on. */
  afterPass: number;
  couponDiscount: number;
  pointsUsed: number;
  /** The cash to pay. */
  total: number;
}

function discountOf(coupon: PriceRequest['coupon'], spend: number) {
  if (!coupon || spend < coupon.minSpend) return 0;
  if (coupon.kind === 'amount') return Math.min(coupon.value, spend);
  return Math.min(Math.floor((spend * coupon.value) / (100 * PERCENT_ROUNDING)) * PERCENT_ROUNDING, spend);
}

/** Pass games come off first, then one coupon, then points. */
export function quote({ pricePerGame, games, pass, coupon, points = 0 }: PriceRequest): Quote {
  const passGames = Math.min(pass?.gamesLeft ?? 0, games);
  const afterPass = pricePerGame * (games - passGames);
  const couponDiscount = discountOf(coupon, afterPass);
  const pointsUsed = Math.min(points, afterPass - couponDiscount);
  const total = afterPass - couponDiscount - pointsUsed;
  return { listPrice: pricePerGame * games, passGames, afterPass, couponDiscount, pointsUsed, total };
}

export function payMethodOf({ total, passGames }: Quote, cashMethod: CashMethod): PayMethod {
  if (total > 0) return cashMethod;
  return passGames > 0 ? 'pass' : 'points';
}

export function couponProblem(coupon: Coupon, afterPass: number, today: Day) {
  if (coupon.usedBookingId) return 'used';
  if (coupon.validUntil < today) return 'expired';
  if (afterPass < coupon.minSpend) return 'belowMinimum';
  return discountOf(coupon, afterPass) === 0 ? 'nothingToDiscount' : null;
}

/** A pass covers its own grade and any that the venue sells for no more. */
export function passProblem(pass: Pass, venue: Venue, grade: Grade, dayOfPlay: Day) {
  if (pass.venueId !== venue.id) return 'otherVenue';
  if (pass.gamesLeft === 0) return 'usedUp';
  if (pass.validUntil < dayOfPlay) return 'expired';
  const covered = venue.pricePerGame[pass.grade];
  // Once the venue stops selling the pass's grade, the usual order of grades decides.
  const isDearer =
    covered === undefined
      ? GRADES.indexOf(grade) > GRADES.indexOf(pass.grade)
      : (venue.pricePerGame[grade] ?? 0) > covered;
  return isDearer ? 'dearerGrade' : null;
}
