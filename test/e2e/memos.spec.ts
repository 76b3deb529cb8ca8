import { expect, test } from '@/test/e2e/support/fixtures';
import { buildMemo } from '@/test/support/record-factories';

/** Builds memos that the grid shows in the order "Memo 0", "Memo 1", and so on. */
function buildNumberedMemos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMemo({ text: `Memo ${index}` }),
  ).reverse();
}

test('a saved memo is in the grid after a restart', async ({ app, page }) => {
  await app.launch({ path: '/memos' });
  await app.tapButton('Write a memo');
  await page.getByLabel('Memo text').fill('Buy stamps');
  await app.tapButton('Save');
  await expect(page).toHaveURL('/memos');
  await app.restart();
  await expect(
    page.getByRole('checkbox', { name: 'Buy stamps' }),
  ).toBeVisible();
});

test('the next memo takes the cell of a checked memo', async ({
  app,
  page,
}) => {
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(30) },
  });
  const firstBox = await page
    .getByRole('button', { name: 'Memo 0' })
    .boundingBox();
  await page.getByRole('checkbox', { name: 'Memo 0' }).tap();
  await expect(async () => {
    const nextBox = await page
      .getByRole('button', { name: 'Memo 1', exact: true })
      .boundingBox();
    // The two memos have different tilts.
    expect(nextBox!.x).toBeCloseTo(firstBox!.x, -1);
    expect(nextBox!.y).toBeCloseTo(firstBox!.y, -1);
  }).toPass();
});

test('the fold animation in a scrolled grid starts at the cell of its memo', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(30) },
  });
  const text = page.getByText('Memo 7', { exact: true });
  await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(page.getByText('Memo 12')).toBeAttached();
  await page.clock.pauseAt(Date.now() + 60_000);
  const squareBox = await text.boundingBox();
  await page.getByRole('checkbox', { name: 'Memo 7' }).tap();
  await expect(page.getByRole('checkbox', { checked: true })).toBeAttached();
  const copyBox = await text.boundingBox();
  expect(copyBox!.x).toBeCloseTo(squareBox!.x, 0);
  expect(copyBox!.y).toBeCloseTo(squareBox!.y, 0);
});

test('a second tap during the fold animation unchecks the memo', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(2) },
  });
  await page.clock.pauseAt(Date.now() + 60_000);
  const checkbox = page.getByRole('checkbox', { name: 'Memo 0' });
  await checkbox.tap();
  await page.clock.runFor(150);
  await checkbox.tap();
  await page.clock.runFor(1000);
  await expect(checkbox).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Done (0)' })).toBeVisible();
});

test('a memo is marked done with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(1) },
  });
  await page.getByRole('checkbox', { name: 'Memo 0' }).tap();
  await expect(page.getByText('Memo 0')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'All done' })).toBeVisible();
});

test('a new memo scrolls the grid to the top', async ({ app, page }) => {
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(30) },
  });
  await page
    .getByText('Memo 7')
    .evaluate((element) => element.scrollIntoView());
  await app.tapButton('New memo');
  await page.getByLabel('Memo text').fill('Buy stamps');
  await app.tapButton('Save');
  await expect(
    page.getByRole('checkbox', { name: 'Buy stamps' }),
  ).toBeInViewport();
});

test('the grid renders a small part of 10,000 memos', async ({ app, page }) => {
  await app.launch({
    path: '/memos',
    records: { memos: buildNumberedMemos(10_000) },
  });
  await expect(page.getByRole('checkbox', { name: 'Memo 0' })).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);
});

test('the Undo toast is above the expanded drawer', async ({ app, page }) => {
  await app.launch({ path: '/memos', scenario: 'sample' });
  await app.tapButton('Done (3)');
  await page
    .getByRole('button', { name: /^Delete/ })
    .first()
    .tap();
  await expect(async () => {
    const toastBox = await page.getByRole('alert').boundingBox();
    const drawerBox = await page
      .getByRole('button', { name: 'Done (2)' })
      .boundingBox();
    expect(toastBox!.y + toastBox!.height).toBeLessThan(drawerBox!.y);
  }).toPass();
});
