import { AxeBuilder } from '@axe-core/playwright';
import { availableParallelism } from 'node:os';
import { showIn, VIEWS } from '../scenes/support/views';
import { AREAS, visitScenes } from '../scenes/support/visitScenes';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

async function getAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ rules: { 'color-contrast-enhanced': { enabled: true } }, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`),
  );
}

/** The navigator's URL patterns by route name. A route with no URL of its own matches any. */
const getRoutePatterns = (page) =>
  page.evaluate(() => {
    const routes = Object.values(globalThis.routeGroups).flatMap(({ screens }) => Object.entries(screens));
    return Object.fromEntries(routes.map(([name, { linking = '*' }]) => [name, `/${linking}`]));
  });

test('every route in the navigator has a scene', async ({ open }) => {
  const { page } = await open(null);
  const sceneRoutes = AREAS.flatMap(({ scenes }) => scenes.map(({ route }) => route));
  expect(new Set(sceneRoutes)).toEqual(new Set(Object.keys(await getRoutePatterns(page))));
});

async function auditScene({ page }, { name, route }) {
  const routePatterns = await getRoutePatterns(page);
  await page.waitForFunction(
    (pathname) => new URLPattern({ pathname }).test(location.href),
    routePatterns[route],
  );
  for (const view of ['extra-large', 'double', 'english', 'large']) {
    await showIn(page, VIEWS[view]);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(auditScreen), { message: `${name}, ${view}`, timeout: 10_000 })
      .toEqual([]);
  }
  expect.soft(await getAxeViolations(page), name).toEqual([]);
}

visitScenes(auditScene, { concurrency: Math.min(availableParallelism(), 3) });

test('the audit finds each kind of fault', async ({ open }) => {
  const phone = await open(null);
  await phone.sees('휴대폰 번호');
  await phone.page.getByRole('main').evaluate((main) =>
    main.insertAdjacentHTML(
      'afterbegin',
      `<button data-testid="main-action" style="width:50px;min-height:56px;font-size:19px">A</button>
       <p style="font-size:20px;width:30px;overflow:hidden">Clipped</p><p style="font-size:20px;color:#666">Faint</p>`,
    ),
  );
  expect(await phone.page.evaluate(auditScreen)).toEqual([
    'text under 20: A',
    'clipped: Clipped',
    'target 50 × 56: A',
    'more than one main action',
  ]);
  expect(await getAxeViolations(phone.page)).toEqual(['color-contrast-enhanced: <p>Faint</p>']);
});
