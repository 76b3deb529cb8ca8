import { expect, test } from '@/test/e2e/support/fixtures';

const path = '/import';

test('an imported contact is marked after a restart', async ({ app, page }) => {
  await app.launch({ path });
  await page.getByRole('checkbox', { name: 'Ben Carter' }).tap();
  await app.tapButton('Import 1 person');
  await expect(page.getByText('1 person imported')).toBeVisible();
  await page.goto(path);
  await expect(
    page.getByRole('checkbox', { name: 'Ben Carter' }),
  ).toContainText('Imported');
});

test('Undo removes every imported contact', async ({ app, page }) => {
  await app.launch({ path });
  await app.tapButton('Select all');
  await app.tapButton('Import 39 people');
  await expect.poll(() => app.getStoredRecords('contacts')).toHaveLength(39);
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(() => app.getStoredRecords('contacts')).toEqual([]);
});

test('a re-import prompts once for the whole batch', async ({ app, page }) => {
  await app.launch({ path, scenario: 'sample' });
  await app.tapButton('Select all');
  await app.tapButton(/^Import \d+ people/);
  await expect(page.getByRole('dialog')).toContainText(
    'Amara Okafor and Dana Ruiz',
  );
  await app.tapButton('Skip');
  await expect(page.getByText(/people imported, 2 skipped/)).toBeVisible();
});

test('the Index stays virtualized while 5,000 people are imported', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/contacts', scenario: 'large' });
  await app.tapButton('Import');
  await app.tapButton('Select all');
  await app.tapButton(/^Import [\d,]+ people/);
  await expect(page.getByText(/^[45],\d{3} people imported/)).toBeVisible();
  expect(await page.locator('button').count()).toBeLessThan(1000);
});
