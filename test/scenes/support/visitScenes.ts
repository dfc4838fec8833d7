// Walks every scene of test/scenes/ over the sample data, for `npm run screens` and the accessibility suite.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { loadSample } from '../../../dev/sample/loadSample';
import { test } from '../../e2e/support/fixtures';
import { at } from '../../support/stack';

const FOLDER = join(__dirname, '..');

/**
 * An area's file exports `scenes`, and may export `prepare(set)`, whose result joins the set (the stage and the sample cast).
 * A scene has a `name` and its `route`, and may have `as` (a key of the set, or null), `path(set)`, `context` and `act(phone, set)`.
 * With `states`, its loading, error and offline states are pictured too.
 */
export const AREAS = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.ts'))
  .map((file) => ({ area: basename(file, '.ts'), ...createRequire(__filename)(join(FOLDER, file)) }));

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

export function visitScenes(visit) {
  for (const { area, scenes, prepare } of AREAS) {
    test(`scenes of ${area}`, async ({ stage, open }) => {
      test.setTimeout(60_000 + scenes.length * 40_000);
      stage.setTime(at('14:05'));
      const cast = { stage, ...(await loadSample(stage.server)) };
      const set = { ...cast, ...(await prepare?.(cast)) };
      const openScene = createSceneOpener(open, set);
      for (const scene of scenes.filter(({ name }) => name.match(process.env.SCENE ?? ''))) {
        await test.step(scene.name, async () => {
          stage.setTime(at('14:06'));
          const phone = await openScene(scene);
          await scene.act?.(phone, set);
          await phone.page.getByRole('heading').first().waitFor();
          await phone.page
            .getByRole('progressbar', { name: '불러오는 중' })
            .first()
            .waitFor({ state: 'hidden' });
          await visit(phone, { area, ...scene });
          await phone.context.close();
        });
      }
    });
  }
}
