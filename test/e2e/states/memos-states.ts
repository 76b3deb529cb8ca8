import type { Page } from '@playwright/test';

import type { ScreenState } from '@/test/e2e/states/screen-state';
import { buildContact, buildMemo } from '@/test/support/record-factories';

const MAX_LENGTH_TEXT = 'Ask the harbour office about the winter mooring, '
  .repeat(11)
  .slice(0, 500);
const LONG_NAME_CONTACT = buildContact({
  name: 'Maximiliana Featherstonehaugh-Cholmondeley of Westminster',
});
const CJK_CONTACT = buildContact({ name: '山田 花子' });
const ARABIC_CONTACT = buildContact({ name: 'ليلى حداد' });

const EDGE_CASE_MEMOS = [
  buildMemo({ text: 'W'.repeat(80), colour: 'lilac' }),
  buildMemo({
    text: 'Eggs\nMilk\nFlour\nButter\nSugar\nLemons',
    colour: 'sky',
  }),
  buildMemo({
    text: 'اتصل بالعيادة قبل يوم الجمعة لتأكيد الموعد',
    colour: 'mint',
    contactId: ARABIC_CONTACT.id,
  }),
  buildMemo({
    text: '金曜日までに見積書を送る 📎',
    colour: 'coral',
    contactId: CJK_CONTACT.id,
  }),
  buildMemo({
    id: 'longest',
    text: MAX_LENGTH_TEXT,
    contactId: LONG_NAME_CONTACT.id,
  }),
];
const EDGE_CASE_RECORDS = {
  contacts: [LONG_NAME_CONTACT, CJK_CONTACT, ARABIC_CONTACT],
  memos: EDGE_CASE_MEMOS,
};
const DONE_RECORDS = {
  ...EDGE_CASE_RECORDS,
  memos: EDGE_CASE_MEMOS.map((memo) => ({
    ...memo,
    done: true,
    doneAt: memo.createdAt,
  })),
};

const SAMPLE_GRID = { path: '/memos', scenario: 'sample' };
const SAMPLE_EDITOR = { path: '/memo/floor-plan', scenario: 'sample' };

/** Checks a memo and pauses its animation after `elapsedMs`. */
async function pauseFoldAnimation(page: Page, elapsedMs: number) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page
    .getByRole('checkbox', { name: 'Book a check-up before June' })
    .tap();
  await page.clock.runFor(elapsedMs);
  // axe needs the timers, so only the animation frames stay stopped.
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
  await page.clock.resume();
}

export const MEMOS_STATES: ScreenState[] = [
  { name: 'memos-empty', path: '/memos' },
  { name: 'memos-grid', ...SAMPLE_GRID },
  { name: 'memos-unusual-text', path: '/memos', records: EDGE_CASE_RECORDS },
  {
    name: 'memos-mid-fold',
    ...SAMPLE_GRID,
    prepare: ({ page }) => pauseFoldAnimation(page, 150),
  },
  {
    name: 'memos-mid-shrink',
    ...SAMPLE_GRID,
    prepare: ({ page }) => pauseFoldAnimation(page, 370),
  },
  { name: 'memos-all-done', path: '/memos', records: DONE_RECORDS },
  {
    name: 'memos-drawer',
    ...SAMPLE_GRID,
    prepare: ({ app }) => app.tapButton(/^Done/),
  },
  {
    name: 'memos-drawer-empty',
    path: '/memos',
    records: { memos: [buildMemo()] },
    prepare: ({ app }) => app.tapButton('Done (0)'),
  },
  {
    name: 'memos-drawer-deleted',
    path: '/memos',
    records: DONE_RECORDS,
    prepare: async ({ app }) => {
      await app.tapButton(/^Done/);
      await app.tapButton(/^Delete 金曜日/);
    },
  },
  { name: 'memos-editor-new', path: '/memo/new' },
  {
    name: 'memos-editor-error',
    path: '/memo/new',
    prepare: ({ app }) => app.tapButton('Save'),
  },
  { name: 'memos-editor-existing', ...SAMPLE_EDITOR },
  {
    name: 'memos-editor-longest',
    path: '/memo/longest',
    records: EDGE_CASE_RECORDS,
  },
  {
    name: 'memos-editor-discard',
    ...SAMPLE_EDITOR,
    prepare: async ({ app, page }) => {
      await page.getByLabel('Memo text').fill('Send the new floor plan');
      await app.tapButton('Close');
    },
  },
  {
    name: 'memos-picker',
    ...SAMPLE_EDITOR,
    prepare: ({ app }) => app.tapButton(/^Linked to/),
  },
  {
    name: 'memos-picker-no-results',
    ...SAMPLE_EDITOR,
    prepare: async ({ app, page }) => {
      await app.tapButton(/^Linked to/);
      await page.getByRole('textbox', { name: 'Search' }).fill('qqq');
    },
  },
  {
    name: 'memos-picker-no-contacts',
    path: '/memo/new',
    prepare: ({ app }) => app.tapButton('Link a person'),
  },
  { name: 'memos-not-found', path: '/memo/unknown' },
];
