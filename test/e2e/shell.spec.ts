import { expect, test } from '@/test/e2e/support/fixtures';
import { buildLabel } from '@/test/support/record-factories';

test('an unknown link offers a way to the Board', async ({ app, page }) => {
  await app.launch({ path: '/unknown' });
  await app.tapButton('Go to the board');
  await expect(
    page.getByRole('tab', { name: 'Board', selected: true }),
  ).toBeVisible();
});

test('truncated JSON shows the error screen and stays stored', async ({
  app,
  page,
}) => {
  const truncatedValue = '{"version":1,"records":[{"id":"a","na';
  await app.launch({ storedValues: { contacts: truncatedValue } });
  await app.tapButton('Try again');
  await expect(
    page.getByRole('heading', { name: "Couldn't open your cards" }),
  ).toBeVisible();
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({
    contacts: truncatedValue,
  });
});

test("the router's sitemap is not a route", async ({ app, page }) => {
  await app.launch({ path: '/_sitemap' });
  await expect(
    page.getByRole('button', { name: 'Go to the board' }),
  ).toBeVisible();
});

test('Show on board from a sheet above the Index leaves one set of tabs', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'sample', path: '/contacts' });
  await app.tapButton(/^Dana Ruiz/);
  await app.tapButton('Show on board');
  await expect(
    page.getByRole('tab', { name: 'Board', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(
    1,
  );
});

test('a label that is added below the visible list scrolls into view', async ({
  app,
  page,
}) => {
  const labels = Array.from({ length: 12 }, (_, order) =>
    buildLabel({ name: `Label ${order}`, order }),
  );
  await app.launch({ records: { labels }, path: '/labels' });
  await app.tapButton('New label');
  await page.getByRole('textbox', { name: 'Label name' }).fill('Zebra');
  await app.tapButton('Save');
  await expect(
    page.getByRole('button', { name: 'Zebra, 0 people' }),
  ).toBeInViewport();
});
