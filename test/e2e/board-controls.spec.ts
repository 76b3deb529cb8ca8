import { DEFAULT_SETTINGS } from '@/lib/settings/settings-schema';
import { getCanvasGeometry, getCard } from '@/test/e2e/support/board-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getCentre } from '@/test/e2e/support/touch-driver';
import { buildPinnedContact } from '@/test/support/record-factories';

const DANA = buildPinnedContact({ tilt: 4 });
const DISTANT_DANIEL = buildPinnedContact({
  name: 'Daniel Okoro',
  x: 100,
  y: 2700,
  z: 2,
});
const records = { contacts: [DANA, DISTANT_DANIEL] };

test('Undo on the toast restores the layout from before Tidy', async ({
  app,
  page,
}) => {
  await app.launch({ records });
  await app.tapButton('Tidy');
  await page.getByRole('alert').getByRole('button', { name: 'Undo' }).tap();
  await expect
    .poll(() => app.getStoredRecords('contacts'))
    .toEqual(records.contacts);
  await expect(getCard(page, 'Dana Ruiz')).toBeInViewport();
});

test('Find on board steps to a match outside the viewport', async ({
  app,
  page,
}) => {
  await app.launch({ records });
  await app.tapButton('Find on board');
  await page.getByRole('textbox', { name: 'Find on board' }).fill('dan');
  await app.tapButton('Next match');
  await expect(getCard(page, 'Daniel Okoro')).toBeInViewport();
});

test('a tap on the minimap moves the viewport there', async ({
  app,
  page,
  touch,
}) => {
  await app.launch({ records });
  await expect(page.getByTestId('minimap')).not.toBeInViewport();
  await touch.drag({ x: 100, y: 200 }, { x: 140, y: 200 });
  const { x, y, height } = (await page.getByTestId('minimap').boundingBox())!;
  await page.touchscreen.tap(x + 10, y + height - 10);
  await expect(getCard(page, 'Daniel Okoro')).toBeInViewport();
});

test('Back to cards shows a card when the stored viewport is out of range', async ({
  app,
  page,
}) => {
  const settings = [
    {
      ...DEFAULT_SETTINGS,
      boardScale: 2,
      boardOffsetX: -9000,
      boardOffsetY: 7000,
    },
  ];
  await app.launch({ records: { ...records, settings } });
  await app.tapButton('Back to cards');
  await expect(getCard(page, 'Dana Ruiz')).toBeInViewport();
});

test('a board locked before a restart pans from a card', async ({
  app,
  page,
  touch,
}) => {
  await app.launch({ records });
  await page.getByRole('switch', { name: 'Lock board' }).tap();
  await app.restart();
  const before = await getCanvasGeometry(page);
  const start = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.drag(start, { x: start.x, y: start.y + 100 });
  expect((await getCanvasGeometry(page)).y).toBeGreaterThan(before.y + 80);
  expect(await app.getStoredRecords('contacts')).toEqual(records.contacts);
});
