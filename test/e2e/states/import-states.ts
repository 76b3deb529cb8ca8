import type { Page } from '@playwright/test';

import type { ScreenState } from '@/test/e2e/states/screen-state';
import { buildPinnedContact } from '@/test/support/record-factories';

const path = '/import';

async function selectPeople(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).tap();
}

const importAllEntries: ScreenState['prepare'] = async ({ app }) => {
  await app.tapButton('Select all');
  await app.tapButton(/^Import \d/);
};

export const IMPORT_STATES: ScreenState[] = [
  {
    name: 'import-picker',
    path,
    scenario: 'sample',
    prepare: ({ page }) =>
      selectPeople(page, ['Alex Moreno', 'Ben Carter', 'Bloom & Stem']),
  },
  {
    name: 'import-likely-duplicate',
    path,
    scenario: 'sample',
    prepare: async ({ app, page }) => {
      await app.tapButton('Select all');
      await page.getByLabel('Search').fill('mor');
    },
  },
  {
    name: 'import-long-names-and-other-scripts',
    path,
    prepare: async ({ page }) => {
      await page.getByRole('checkbox').first().hover();
      await page.mouse.wheel(0, 1790);
    },
  },
  {
    name: 'import-no-results',
    path,
    prepare: ({ page }) => page.getByLabel('Search').fill('xylophone'),
  },
  {
    name: 'import-skip-or-update',
    path,
    scenario: 'sample',
    prepare: importAllEntries,
  },
  {
    name: 'import-progress',
    path,
    scenario: 'write-pending',
    prepare: importAllEntries,
  },
  { name: 'import-result', path, prepare: importAllEntries },
  {
    name: 'import-write-failure',
    path,
    scenario: 'write-failure',
    prepare: importAllEntries,
  },
  {
    name: 'import-pinned-limit',
    path,
    records: {
      contacts: Array.from({ length: 990 }, () =>
        buildPinnedContact({ x: 0, y: 0 }),
      ),
    },
    prepare: async (fixtures) => {
      await fixtures.page.getByRole('switch').tap();
      await importAllEntries(fixtures);
    },
  },
  { name: 'import-loading', path, scenario: 'address-book-pending' },
  { name: 'import-denied', path, scenario: 'permission-denied' },
  { name: 'import-limited', path, scenario: 'limited-access' },
  { name: 'import-limited-empty', path, scenario: 'limited-access-empty' },
  { name: 'import-empty', path, scenario: 'address-book-empty' },
  { name: 'import-read-failure', path, scenario: 'address-book-failure' },
];
