import { select } from '@domain/query';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { compositeIndexFor, serves, unindexedFieldsOf, unorderedRangesOf } from '../support/indexNeeds';

const QUERY_FOLDER = join('domain', 'queries');
/** Passes for an id, a text or a day; a builder's shape does not depend on its arguments. */
const ANY_ARGUMENT = '2027-01-08';

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => join(folder, file));

const queries = sourcesIn(QUERY_FOLDER)
  .flatMap((file) => Object.entries(jest.requireActual(resolve(file))))
  .filter(([, exported]) => typeof exported === 'function')
  .map(([name, build]) => [name, build(...Array(build.length).fill(ANY_ARGUMENT))]);

function expectToBeServed(query) {
  const needed = compositeIndexFor(query);
  if (needed && !indexes.some((index) => serves(index, query))) {
    throw new Error(`firestore.indexes.json lacks this index:\n${JSON.stringify(needed)}`);
  }
  expect(query.collection).toEqual(expect.any(String));
  expect(unindexedFieldsOf(query, fieldOverrides)).toEqual([]);
  expect(unorderedRangesOf(query)).toEqual([]);
}

test.each(queries)('%s has the index that it needs', (_name, query) => expectToBeServed(query));

test('every index is the one that serves some query', () => {
  const used = queries.map(([, query]) => indexes.find((index) => serves(index, query)));
  expect(indexes.filter((index) => !used.includes(index))).toEqual([]);
});

test('no source file builds a query outside domain/queries', () => {
  const translators = ['domain/query.ts', 'functions/src/store/reads.ts', 'src/services/firebase/records.ts'];
  const buildsQuery =
    /(?<![.\w])select\(\s*'|\bcollection: '|\b(where|orderBy)(\(|: \[)|\bcollection(Group)?\(/;
  const offenders = ['src', 'domain', 'functions/src', 'admin']
    .flatMap(sourcesIn)
    .filter((file) => !file.startsWith(QUERY_FOLDER) && !translators.some((name) => join(name) === file))
    .filter((file) => buildsQuery.test(readFileSync(file, 'utf8')));
  expect(offenders).toEqual([]);
});

test.each(['signInCodes', 'rateCounters', 'archivedPayments', 'archivedPassReceipts'])(
  'old %s expire',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: 'deleteAt', ttl: true, indexes: [] });
  },
);

describe('the check itself', () => {
  const mine = ['userId', '==', 'me'];

  test('prints a missing index as JSON', () => {
    expect(() =>
      expectToBeServed(select('bookings', { where: [mine], orderBy: [['amount', 'desc']] })),
    ).toThrow(
      '{"collectionGroup":"bookings","queryScope":"COLLECTION","fields":[{"fieldPath":"userId","order":"ASCENDING"},{"fieldPath":"amount","order":"DESCENDING"}]}',
    );
  });

  test.each([
    [
      'an index in the other direction',
      select('bookings', { where: [mine], orderBy: [['createdAt', 'asc']] }),
    ],
    [
      "another collection's index",
      select('bookingContacts', { where: [mine], orderBy: [['createdAt', 'desc']] }),
    ],
    [
      'two orders',
      select('bookings', {
        orderBy: [
          ['games', 'asc'],
          ['amount', 'asc'],
        ],
      }),
    ],
    ['a field whose index is off', select('signInCodes', { orderBy: [['deleteAt', 'asc']] })],
    ['a range without its order', select('bookings', { where: [['start', '>', 0]] })],
  ])('fails on %s', (_case, query) => {
    expect(() => expectToBeServed(query)).toThrow();
  });
});
