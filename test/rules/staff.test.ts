import * as queries from '@domain/queries/staff';
import { as, isAllowed, memberRecord, MEMBERS, store, VENUE } from './support/accessTable';

const { selectGuestContactsBefore: _serverOnlyQuery, ...clientQueries } = queries;
const builders = Object.entries(clientQueries).filter(([, builder]) => typeof builder === 'function');

const read = (who, { collection, where }) =>
  isAllowed(where.reduce((query, filter) => query.where(...filter), as(who).collection(collection)).get());

test.each(builders)('%s is for the venue’s own staff, while their link lasts', async (_name, builder) => {
  const query = builder(VENUE, 'any', 1);
  const allowed = await Promise.all(MEMBERS.map((who) => read(who, query)));
  expect(MEMBERS.filter((_, index) => allowed[index])).toEqual(['ownStaff']);
  await store({ 'users/ownStaff': { ...memberRecord('stranger'), id: 'ownStaff' } });
  expect(await read('ownStaff', query)).toBe(false);
});
