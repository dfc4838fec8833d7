// One person's phone: a browser context with the app open, driven by what is on its screen.
import { expect } from '@playwright/test';
import { recordClicks, waitForDoubleTapTimeout } from './doubleTapTimeout';

const CONTROLS = ['button', 'radio', 'tab', 'checkbox', 'switch', 'link'];

/** Signs in as `member` (null stays signed out) and opens `path`. The dev panel stays hidden unless asked for. */
export async function openPhone(context, member, { path = '/', devPanel = false } = {}) {
  await recordClicks(context);
  const page = await context.newPage();
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.stack));
  page.on('console', (message) => {
    // Refused calls and lost connections are logged by the browser and by Firestore, and tests cause both.
    const expected =
      /Failed to load resource|@firebase\/firestore.*(transport errored|Could not reach|RestConnection RPC)/s.test(
        message.text(),
      );
    if (['error', 'warning'].includes(message.type()) && !expected) complaints.push(message.text());
  });
  if (!devPanel)
    await context.addInitScript(
      () => location.protocol === 'http:' && localStorage.setItem('dev/panel', 'hidden'),
    );

  const control = (name) =>
    CONTROLS.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((either, locator) => either.or(locator))
      .filter({ visible: true });
  const text = (words) => page.getByText(words).filter({ visible: true });
  const phone = {
    page,
    context,
    complaints,
    taps: 0,
    control,
    text,
    field: (label) => page.getByRole('textbox', { name: label }),
    async tap(name) {
      await waitForDoubleTapTimeout(control(name));
      await control(name).click();
      phone.taps += 1;
    },
    async doubleTap(name) {
      await waitForDoubleTapTimeout(control(name));
      await control(name).dblclick();
    },
    sees: (words) => expect(text(words).first()).toBeVisible(),
    /** Checks every frame, where `sees` backs off; for timing. */
    waitFor: (words) => page.waitForFunction((wanted) => document.body?.innerText.includes(wanted), words),
    doesNotSee: (words) => expect(text(words)).toHaveCount(0),
    async signInAs({ id }) {
      await page.goto(`/?login=${id}`);
      await control('내 기록').waitFor();
    },
  };
  if (member) await phone.signInAs(member);
  if (!member || path !== '/') await page.goto(path);
  return phone;
}
