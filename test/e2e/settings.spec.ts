import Color from 'color';

import { DARK_COLOURS } from '@/lib/theme/colours';
import { expect, test } from '@/test/e2e/support/fixtures';
import { buildContact, buildMemo } from '@/test/support/record-factories';

const path = '/settings';

test('the Dark theme is applied after a restart', async ({ app, page }) => {
  await app.launch({ path });
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await app.restart();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    Color(DARK_COLOURS.text).rgb().string(),
  );
});

test('Erase everything leaves no key in storage', async ({ app, page }) => {
  await app.launch({
    path,
    records: { contacts: [buildContact()], memos: [buildMemo()] },
  });
  await app.tapButton('Erase everything');
  await app.tapButton('Erase for good');
  await expect(page.getByText('Everything erased')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('closing the font licences returns to Settings', async ({ app, page }) => {
  await app.launch({ path });
  await app.tapButton('Font licences');
  await expect(page.getByText(/Shantell Sans Project Authors/)).toBeVisible();
  await app.tapButton('Close');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
