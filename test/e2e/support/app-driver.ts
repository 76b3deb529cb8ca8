import type { CDPSession, Page } from '@playwright/test';

import { createMemoryKeyValueStorage } from '@/dev/memory-key-value-storage';
import type { RecordArrays } from '@/dev/sample-records';
import { writeRecords } from '@/dev/write-records';
import type { CollectionName } from '@/lib/storage/collections';
import { createKeyValueStore } from '@/lib/storage/key-value-store';

/** Safe-area insets by screen height: phones with a home button, a notch and an island. */
const SAFE_AREA_INSETS: Record<number, { top: number; bottom: number }> = {
  568: { top: 20, bottom: 0 },
  844: { top: 47, bottom: 34 },
  932: { top: 59, bottom: 34 },
};

export interface LaunchOptions {
  path?: string;
  /** A scenario of the dev entry. */
  scenario?: string;
  /** Written to the browser's storage before the first launch. */
  records?: Partial<RecordArrays>;
  /** Raw values by storage key, written over `records`. */
  storedValues?: Record<string, string>;
}

export function createAppDriver(page: Page, session: CDPSession) {
  async function waitUntilLoaded() {
    await page
      .getByRole('heading')
      .or(page.getByRole('button'))
      .first()
      .waitFor();
  }

  return {
    async launch({
      path = '/',
      scenario,
      records = {},
      storedValues,
    }: LaunchOptions = {}) {
      const values = new Map<string, string>();
      await writeRecords(createMemoryKeyValueStorage(values), records);
      await page.addInitScript(
        (entries) => {
          // The script runs again on each reload, which must keep the app's own writes.
          if (sessionStorage.getItem('isSeeded')) return;
          sessionStorage.setItem('isSeeded', 'true');
          for (const [key, value] of Object.entries(entries))
            localStorage.setItem(key, value);
        },
        { ...Object.fromEntries(values), ...storedValues },
      );
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS[page.viewportSize()!.height] ?? {},
      });
      await page.goto(scenario ? `${path}?scenario=${scenario}` : path);
      await waitUntilLoaded();
    },
    async restart() {
      await page.reload();
      await waitUntilLoaded();
    },
    async getStoredRecords<Name extends CollectionName>(collection: Name) {
      const entries = await page.evaluate(() =>
        Object.entries<string>(localStorage),
      );
      const store = createKeyValueStore(
        createMemoryKeyValueStorage(new Map(entries)),
      );
      return (await store.getAll(collection)).records;
    },
    openTab: (name: 'Board' | 'Index' | 'Labels' | 'Memos') =>
      page.getByRole('tab', { name }).tap(),
    /** A string `name` must match the whole accessible name. */
    tapButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).tap(),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
