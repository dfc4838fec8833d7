// `npm run screens`: screenshots/AREA/SCENE/VIEW.png, and the phone views side by side in screenshots/AREA/SCENE.png.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { DEV_PROJECT } from '../../dev/ports';
import { HOST, ports } from '../../dev/stack/environment';
import { showIn, VIEWS } from '../scenes/support/views';
import { visitScenes } from '../scenes/support/visitScenes';

const DENY_ALL =
  "rules_version = '2'; service cloud.firestore { match /{path=**} { allow read: if false; } }";

const loadRules = (content) =>
  fetch(`http://${HOST}:${ports.firestore}/emulator/v1/projects/${DEV_PROJECT}:securityRules`, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });

const scrollAllTo = (page, top) =>
  page.evaluate(
    (y) =>
      document
        .querySelectorAll('#root *')
        .forEach((each) => getComputedStyle(each).overflowY === 'auto' && (each.scrollTop = y)),
    top,
  );

const sideBySide = (shots, file) =>
  sharp({ create: { width: shots.length * 400, height: 844, channels: 3, background: 'grey' } })
    .composite(shots.map((input, index) => ({ input, left: index * 400, top: 0 })))
    .toFile(file);

/** Reopens the screen with nothing stored but the member. */
async function reopenCold(page) {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith('member/'))) {
      const stored = JSON.parse(localStorage[key]);
      if (!stored.clientState) localStorage.removeItem(key);
      else {
        stored.clientState.queries = stored.clientState.queries.filter(({ queryKey }) =>
          ['users', 'value'].includes(queryKey[0]),
        );
        localStorage[key] = JSON.stringify(stored);
      }
    }
  });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

visitScenes(async ({ page, context }, { area, name, states }) => {
  const shoot = async (view, settle = 0) => {
    await page.waitForTimeout(settle);
    return page.screenshot({ path: `screenshots/${area}/${name}/${view}.png` });
  };
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.move(0, 0);
  const shots = { large: await shoot('large', 500) };
  for (const view of ['extra-large', 'english', 'double', 'desktop']) {
    await showIn(page, VIEWS[view]);
    shots[view] = await shoot(view);
  }
  await showIn(page, VIEWS.large);
  await scrollAllTo(page, 1e5);
  await sideBySide(
    [shots.large, await shoot('large-end', 200), shots['extra-large'], shots.english, shots.double],
    `screenshots/${area}/${name}.png`,
  );
  if (!states) return;

  await scrollAllTo(page, 0);
  await context.setOffline(true);
  const offline = await shoot('offline', 400);
  await context.setOffline(false);
  await page.route('**/google.firestore.*/**', () => {});
  await reopenCold(page);
  const loading = await shoot('loading', 300);
  await context.setOffline(true);
  const offlineCold = await shoot('offline-nothing-stored', 400);
  await context.setOffline(false);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  try {
    await loadRules(DENY_ALL);
    await reopenCold(page);
    await sideBySide(
      [loading, await shoot('error', 1800), offline, offlineCold],
      `screenshots/${area}/${name}-states.png`,
    );
  } finally {
    await loadRules(readFileSync('firestore.rules', 'utf8'));
  }
});
