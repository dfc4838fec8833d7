// Reads what `npm run test:bundles` has just built.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_PROJECT } from '../../dev/ports';
import { TEST_LOGINS } from '../../dev/sample/logins';
import { HAS_HERMES_COMPILER } from '../support/hermes';

const DEV_ONLY = [
  DEV_PROJECT,
  'stand-in',
  '/deliveries',
  'dev/panel',
  'http://127.0.0.1',
  ...Object.values(TEST_LOGINS).flatMap(({ id, phone }) => [id, phone]),
];

const codeIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|hbc)$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'latin1'))
    .join();

test.each([
  'dist',
  'dist-native/_expo/static/js/ios',
  'dist-native/_expo/static/js/android',
  'functions/lib',
])('%s holds the product and no stand-in, test login or emulator address', (folder) => {
  const code = codeIn(folder);
  expect(['createBooking', ...DEV_ONLY].filter((text) => code.includes(text))).toEqual(['createBooking']);
});

if (HAS_HERMES_COMPILER)
  test.each(['ios', 'android'])('the %s bundle is Hermes bytecode', (platform) => {
    const header = Buffer.from(codeIn(`dist-native/_expo/static/js/${platform}`).slice(0, 8), 'latin1');
    expect(header.toString('hex')).toBe('c61fbc03c103191f');
  });
