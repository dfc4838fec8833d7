import { select, type RecordQuery } from '../query';
import { FULL_ROUND } from '../records/round';
import { ROUNDS_AVERAGED } from '../round/stats';

/** Runners-up, which keep the figures right when rounds are edited or deleted offline. */
const SPARE = 5;

const NEWEST_FIRST: RecordQuery<'rounds'>['orderBy'] = [
  ['playedAt', 'desc'],
  ['createdAt', 'desc'],
];

export const roundsOf = (userId: string) => select('rounds', { where: [['userId', '==', userId]] });

export const latestRoundsOf = (userId: string) =>
  select('rounds', { where: [['userId', '==', userId]], orderBy: NEWEST_FIRST, limit: 20 });

export const latestFullRoundsOf = (userId: string) =>
  select('rounds', {
    where: [
      ['userId', '==', userId],
      ['holes', '==', FULL_ROUND],
    ],
    orderBy: NEWEST_FIRST,
    limit: ROUNDS_AVERAGED + SPARE,
  });

export const bestFullRoundsOf = (userId: string) =>
  select('rounds', {
    where: [
      ['userId', '==', userId],
      ['holes', '==', FULL_ROUND],
    ],
    orderBy: [['total', 'asc']],
    limit: 1 + SPARE,
  });

export const lastRoundAt = (userId: string, venueId: string) =>
  select('rounds', {
    where: [
      ['userId', '==', userId],
      ['venueId', '==', venueId],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 1,
  });
