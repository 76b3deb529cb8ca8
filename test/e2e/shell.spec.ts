import { expect, test } from '@/test/e2e/support/fixtures';

test('an unknown route has a button that opens the Board', async ({
  app,
  page,
}) => {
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
