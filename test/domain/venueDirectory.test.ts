import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { catchUp, COMMIT_LAG, EMPTY_DIRECTORY } from '@domain/venue/directory';
import { listingOf } from '@domain/venue/listing';
import { packListings, unpackListings } from '@domain/venue/packedListings';
import fc from 'fast-check';
import { sketchVenue } from '../../dev/sample/sketchVenue';
import { manyVenues } from '../support/manyVenues';

const IMPORTED_AT = Date.UTC(2027, 0, 7);
const inOrder = (a, b) => a.updatedAt - b.updatedAt || a.id.localeCompare(b.id);

function deviceAndServer(venues = []) {
  const stored = new Map(venues.map((venue) => [venue.id, venue]));
  const device = {
    directory: EMPTY_DIRECTORY,
    commit: (venue) => stored.set(venue.id, venue),
    names: () => device.directory.listings.map(({ name }) => name).sort(),
    serverNames: () => [...stored.values()].flatMap(({ name, hidden }) => (hidden ? [] : name)).sort(),
    /** Resolves to the number of documents read. */
    async visit(now, { pagesBeforeFailure = Infinity } = {}) {
      let [reads, pages] = [0, 0];
      async function read({ where: [[, , since]], limit }, after) {
        if (pages++ === pagesBeforeFailure) throw new Error('offline');
        const page = [...stored.values()]
          .filter((venue) => venue.updatedAt > since && (!after || inOrder(venue, after) > 0))
          .sort(inOrder)
          .slice(0, limit);
        reads += page.length;
        return page;
      }
      await catchUp(device.directory, {
        now,
        read,
        onProgress: (directory) => (device.directory = directory),
      });
      return reads;
    },
  };
  return device;
}

test('the list is read once, and afterwards only what changed; a hidden venue leaves', async () => {
  const venues = manyVenues(300, IMPORTED_AT);
  const device = deviceAndServer(venues);
  expect(await device.visit(IMPORTED_AT + HOUR)).toBe(300);
  expect(await device.visit(IMPORTED_AT + 2 * HOUR)).toBe(0);
  device.commit({ ...venues[0], name: '새 이름', updatedAt: IMPORTED_AT + 3 * HOUR });
  device.commit({ ...venues[1], hidden: true, updatedAt: IMPORTED_AT + 3 * HOUR });
  expect(await device.visit(IMPORTED_AT + DAY)).toBe(2);
  expect(device.names()).toEqual(device.serverNames());
  expect(device.names()).toHaveLength(299);
});

test('a device that downloads during an import reads it once more, however often it visits', async () => {
  const device = deviceAndServer(manyVenues(300, IMPORTED_AT));
  await device.visit(IMPORTED_AT + SECOND);
  device.commit(sketchVenue({ name: '늦게 온 매장', updatedAt: IMPORTED_AT - SECOND }));
  let reads = 0;
  for (let minutes = 1; minutes <= 60; minutes += 1)
    reads += await device.visit(IMPORTED_AT + minutes * MINUTE);
  expect(reads).toBe(301);
  expect(device.names()).toContain('늦게 온 매장');
});

test('a download that is cut off between equal stamps carries on from there', async () => {
  const device = deviceAndServer(manyVenues(300, IMPORTED_AT));
  await expect(device.visit(IMPORTED_AT + HOUR, { pagesBeforeFailure: 2 })).rejects.toThrow('offline');
  expect(device.directory.complete).toBe(false);
  expect(await device.visit(IMPORTED_AT + HOUR + SECOND)).toBe(160);
  expect(device.directory.complete).toBe(true);
  expect(device.names()).toEqual(device.serverNames());
});

test('a visit with the clock a year ahead hides no later change', async () => {
  const device = deviceAndServer([sketchVenue({ updatedAt: IMPORTED_AT })]);
  await device.visit(IMPORTED_AT + 365 * DAY);
  device.commit(sketchVenue({ name: '새 매장', updatedAt: IMPORTED_AT + HOUR }));
  await device.visit(IMPORTED_AT + 2 * HOUR);
  expect(device.names()).toContain('새 매장');
});

test('however commits lag and visits fall between them, the device ends with the server’s list', () => {
  const write = fc.record({ id: fc.nat(4), lag: fc.nat(COMMIT_LAG - 1), hidden: fc.boolean() });
  const step = fc.record({ after: fc.nat(3 * MINUTE), write: fc.option(write, { freq: 2 }) });
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const device = deviceAndServer();
      let now = IMPORTED_AT;
      for (const [index, { after, write }] of steps.entries()) {
        now += after;
        if (!write) await device.visit(now);
        else
          device.commit(
            sketchVenue({
              id: `${write.id}`,
              name: `${index}`,
              hidden: write.hidden,
              updatedAt: now - write.lag,
            }),
          );
      }
      await device.visit(now + COMMIT_LAG);
      expect(device.names()).toEqual(device.serverNames());
    }),
    { numRuns: 500 },
  );
});

test('3,000 venues are stored whole, within Android’s limits', () => {
  const photos = [`https://photos.example.com/${'x'.repeat(150)}.jpg`];
  const listings = manyVenues(3000, 0).map((venue) => listingOf({ ...venue, photos }));
  const parts = packListings(listings);
  expect(unpackListings(parts)).toEqual(listings);
  expect(Math.max(...parts.map((part) => Buffer.byteLength(part)))).toBeLessThan(200_000);
  expect(Buffer.byteLength(parts.join(''))).toBeLessThan(1_500_000);
});

test('format 1 still opens', () => {
  const row =
    '["v","솔밭 파크골프","대구 수성구 솔밭로 12, 2층","대구 수성구",35.8582,128.6306,"053-000-0012",null,5000,"09:00","22:00",[1],["2027-02-06"],10,15,["/-1"]]';
  expect(unpackListings([`[${row}]`])).toEqual([
    listingOf(sketchVenue({ id: 'v', daysOff: [1], closedDates: ['2027-02-06'] })),
  ]);
});
