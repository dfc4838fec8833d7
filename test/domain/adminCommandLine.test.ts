import { recordId } from '@domain/calls/contract';
import * as v from 'valibot';
import { targetOf } from '../../admin/target';
import { venueIdOf } from '../../admin/venues/venueCode';
import { adminRun } from '../support/adminRun';

const EMULATOR = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' };

async function runUnconnected(line) {
  const connect = jest.fn();
  const result = await adminRun(connect, line.split(' '));
  expect(connect).not.toHaveBeenCalled();
  return result;
}

test.each([
  ['hanpan', {}, 'the LIVE project hanpan'],
  ['hanpan', EMULATOR, 'hanpan on the emulator at 127.0.0.1:8080'],
  [undefined, { ...EMULATOR, GCLOUD_PROJECT: 'demo-a' }, 'demo-a on the emulator at 127.0.0.1:8080'],
])('--project %s with %j is named "%s"', (project, env, name) => {
  expect(targetOf(project, env).name).toBe(name);
});

test.each([
  [undefined, {}, 'No target'],
  [undefined, { GCLOUD_PROJECT: 'hanpan', GOOGLE_CLOUD_PROJECT: 'hanpan' }, 'No target'],
  [undefined, EMULATOR, "Name the emulator's project"],
  ['demo-a', {}, 'FIRESTORE_EMULATOR_HOST is not set'],
  ['hanpan', { FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099' }, 'FIRESTORE_EMULATOR_HOST is not set'],
])('--project %s with %j is refused: %s', (project, env, message) => {
  expect(() => targetOf(project, env)).toThrow(message);
});

test('--check prints only JSON, and needs no project', async () => {
  const { code, stdout } = await runUnconnected('import-venues docs/venues-template.csv --check');
  expect([code, JSON.parse(stdout).map((venue) => venue.code)]).toEqual([0, ['견본-1', '견본-2']]);
});

test('help needs no project', async () => {
  expect(await runUnconnected('--help')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('grant-staff'),
  });
});

const COUPON = 'issue-coupon --title 새해 --valid-until 2027-03-31';
test.each([
  ['import-venue x.csv', 'Did you mean import-venues?'],
  ['grant-staff 02-000-0030 solbat', 'is not a mobile number'],
  [`${COUPON} --amount 2000`, '--phone or --all'],
  [`${COUPON} --all`, '--amount or --percent'],
  [`${COUPON} --all --amount 2000 --percent 10`, 'cannot be used with'],
  [`${COUPON} --all --amount 2000 --phone 01000000001`, 'cannot be used with'],
  [`${COUPON} --all --percent 150`, 'from 1 to 100'],
  [`${COUPON} --all --amount 2000 --valid-until 2027-02-30`, 'is not a date'],
  ['add-pass solbat --games 0 --price 45000 --valid-days 90', 'from 1 to 1,000'],
  ['retire-pass ../users/x', 'is not an id'],
])('"%s" is refused before connecting: %s', async (line, message) => {
  expect(await runUnconnected(line)).toMatchObject({ code: 1, stderr: expect.stringContaining(message) });
});

test("a code's venue id is one that calls accept, and never changes", () => {
  expect(['대구-솔밭', '대구-솔밭'.normalize('NFD'), '대구 - 솔밭'].map(venueIdOf)).toEqual(
    Array(3).fill('1b4d8b6b7c894e513217'),
  );
  expect(['대구/1', '..', '__x__'].every((code) => v.is(recordId, venueIdOf(code)))).toBe(true);
});
