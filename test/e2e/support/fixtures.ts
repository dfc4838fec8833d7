import { test as base, expect } from '@playwright/test';
import { createDevServer } from '../../../dev/stand-ins/services';
import { resetStack } from '../../support/stack';
import { PHONE } from './browser';
import { openPhone } from './phone';

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = createDevServer();
      await provide(server);
      await server.db.terminate();
    },
    { scope: 'worker' },
  ],
  /** An empty project, and the server's own code to set a scene in it. */
  stage: [async ({ server }, provide) => provide(await resetStack(server)), { auto: true }],
  /** Opens a phone. A console warning or page error on any of them fails the test. */
  async open({ browser }, provide) {
    const phones = [];
    await provide(async (member, options = {}) => {
      const phone = await openPhone(
        await browser.newContext({ ...PHONE, ...options.context }),
        member,
        options,
      );
      phones.push(phone);
      return phone;
    });
    const { status, expectedStatus } = test.info();
    for (const [index, { page, context }] of phones.entries()) {
      if (status !== expectedStatus && !page.isClosed())
        await page.screenshot({ path: test.info().outputPath(`phone-${index + 1}.png`) });
      await context.close();
    }
    expect(phones.flatMap((phone) => phone.complaints)).toEqual([]);
  },
});

export { expect };
