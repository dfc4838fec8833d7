// Walks every scene of test/scenes/ over the sample data, for `npm run screens` and the accessibility suite.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import pMap from 'p-map';
import { loadSample } from '../../../dev/sample/loadSample';
import { test } from '../../e2e/support/fixtures';
import { at } from '../../support/stack';

const SCENES_DIRECTORY = join(__dirname, '..');

/**
 * An area's file exports `scenes`, and optionally `prepare(fixtures)`, whose result is merged into `fixtures`.
 * A scene has `name` and `route`, and optionally `as` (a member's key in `fixtures`, or null for signed out),
 * `path(fixtures)`, `context` and `act(phone, fixtures)`. `states` adds loading, error and offline screenshots.
 */
export const AREAS = readdirSync(SCENES_DIRECTORY)
  .filter((file) => file.endsWith('.ts'))
  .map((file) => ({
    area: basename(file, '.ts'),
    ...createRequire(__filename)(join(SCENES_DIRECTORY, file)),
  }));

/** The Firebase session and the device settings, without the member's cached queries and drafts. */
async function readSignInState(context) {
  const { origins } = await context.storageState();
  return {
    cookies: [],
    origins: origins.map(({ origin, localStorage }) => ({
      origin,
      localStorage: localStorage.filter(({ name }) => name === 'device' || name.startsWith('firebase:')),
    })),
  };
}

/** Signs each member in once. Later scenes reuse the stored session, which saves a page load. */
function createSceneOpener(open, fixtures) {
  const signInStates = new Map();
  return async function openScene(scene) {
    const member = scene.as === null ? null : fixtures[scene.as ?? 'regular'];
    const storageState = signInStates.get(member);
    const options = { path: scene.path?.(fixtures), context: { ...scene.context, storageState } };
    if (!member || storageState) return open(null, options);
    const phone = await open(member, options);
    signInStates.set(member, await readSignInState(phone.context));
    return phone;
  };
}

async function waitUntilLoaded(page) {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar', { name: '불러오는 중' }).first().waitFor({ state: 'hidden' });
}

/** Declares one test an area. With `concurrency` above 1, scenes of an area run at once over the same data. */
export function visitScenes(visitScene, { concurrency = 1 } = {}) {
  for (const { area, scenes, prepare } of AREAS) {
    test(`scenes of ${area}`, async ({ stage, open }) => {
      test.setTimeout(60_000 + scenes.length * 40_000);
      stage.setTime(at('14:05'));
      const sampleData = { stage, ...(await loadSample(stage.server)) };
      const fixtures = { ...sampleData, ...(await prepare?.(sampleData)) };
      const openScene = createSceneOpener(open, fixtures);

      async function runScene(scene) {
        stage.setTime(at('14:06'));
        const phone = await openScene(scene);
        await scene.act?.(phone, fixtures);
        await waitUntilLoaded(phone.page);
        await visitScene(phone, { area, ...scene });
        await phone.context.close();
      }

      const selectedScenes = scenes.filter(({ name }) => name.match(process.env.SCENE ?? ''));
      await pMap(selectedScenes, (scene) => test.step(scene.name, () => runScene(scene)), { concurrency });
    });
  }
}
