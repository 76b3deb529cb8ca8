import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import { createAppDriver, type AppDriver } from '@/test/e2e/support/app-driver';
import {
  createTouchDriver,
  type TouchDriver,
} from '@/test/e2e/support/touch-driver';

interface Fixtures {
  session: CDPSession;
  app: AppDriver;
  touch: TouchDriver;
}

/** Fails on any console error, uncaught exception or request that leaves localhost. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const violations: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error')
        violations.push(`console.error: ${message.text()}`);
    });
    page.on('pageerror', (error) =>
      violations.push(`uncaught: ${error.message}`),
    );
    await page.route(
      (url) => url.hostname !== 'localhost',
      (route) => {
        violations.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(violations).toEqual([]);
  },
  session: async ({ page }, provide) =>
    provide(await page.context().newCDPSession(page)),
  app: ({ page, session }, provide) => provide(createAppDriver(page, session)),
  touch: ({ page, session }, provide) =>
    provide(createTouchDriver(page, session)),
});

export { expect };
