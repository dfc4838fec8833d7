// Tries every operation on a record as everyone, and compares who got through with who should.
import { newMember, staffLink } from '@domain/member/newMember';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Each is also its own uid. `ownStaff` works at `VENUE`; `deleted` holds a token and no account. */
export const MEMBERS = ['owner', 'companion', 'stranger', 'ownStaff', 'otherStaff'];
const EVERYONE = ['signedOut', ...MEMBERS, 'deleted'];
export const VENUE = 'own-venue';
const WORKPLACES = { ownStaff: VENUE, otherStaff: 'other-venue' };

let environment;

export const as = (who) =>
  (who === 'signedOut'
    ? environment.unauthenticatedContext()
    : environment.authenticatedContext(who)
  ).firestore();

/** Writes documents by path as the server would; null deletes. */
export const store = (documents) =>
  environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    return Promise.all(
      Object.entries(documents).map(([path, data]) =>
        data ? db.doc(path).set(data) : db.doc(path).delete(),
      ),
    );
  });

export const memberRecord = (id) => ({
  ...newMember({ id, phone: '+821000000000', nickname: id }, 0),
  ...staffLink(WORKPLACES[id] ?? null),
});

export const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
beforeEach(() => store(Object.fromEntries(MEMBERS.map((id) => [`users/${id}`, memberRecord(id)]))));
afterAll(() => environment.cleanup());

/** `listWhere` is the filter that the app lists with, `change` a plausible update, and `beside` what the rules look up. */
export function testAccess(
  collection,
  { record, listWhere = null, change = { touched: true }, beside = {} },
  allowed,
) {
  test(`${collection}${listWhere ? ` by ${listWhere[0]}` : ''}`, async () => {
    const path = `${collection}/${record.id}`;
    const operations = {
      get: (db) => db.doc(path).get(),
      list: (db) =>
        (listWhere ? db.collection(collection).where(...listWhere) : db.collection(collection)).get(),
      create: (db) => db.doc(path).set(record),
      update: (db) => db.doc(path).update(change),
      delete: (db) => db.doc(path).delete(),
    };
    const clients = EVERYONE.map((who) => [who, as(who)]);
    const actual = {};
    for (const [operation, attempt] of Object.entries(operations)) {
      const restore = () => store({ ...beside, [path]: operation === 'create' ? null : record });
      await restore();
      for (const [who, db] of clients) {
        if (!(await isAllowed(attempt(db)))) continue;
        actual[operation] = [...(actual[operation] ?? []), who];
        await restore();
      }
    }
    expect(actual).toEqual(allowed);
  });
}
