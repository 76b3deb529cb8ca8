import {
  DEFAULT_SETTINGS,
  type Settings,
} from '@/lib/settings/settings-schema';
import {
  createPointMatcher,
  getCanvasGeometry,
  getCard,
} from '@/test/e2e/support/board-driver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getCentre } from '@/test/e2e/support/touch-driver';
import { buildPinnedContact } from '@/test/support/record-factories';

const DANA = buildPinnedContact({ id: 'dana' });
const BACKGROUND_POINT = { x: 195, y: 200 };

function createRecords(settings: Partial<Settings> = {}, contact = DANA) {
  return {
    records: {
      contacts: [contact],
      settings: [{ ...DEFAULT_SETTINGS, maxZ: 1, ...settings }],
    },
  };
}

for (const boardScale of [0.5, 1, 2]) {
  test(`a dragged card stays under the pointer at scale ${boardScale}`, async ({
    app,
    page,
    touch,
  }) => {
    await app.launch(createRecords({ boardScale }));
    const start = await getCentre(getCard(page, 'Dana Ruiz'));
    const end = { x: start.x + 60, y: start.y - 90 };
    await touch.start(start);
    await touch.move([end]);
    await expect
      .poll(() => getCentre(getCard(page, 'Dana Ruiz')))
      .toEqual(createPointMatcher(end));
  });
}

test('a drag writes nothing before the drop', async ({ app, page, touch }) => {
  await app.launch(createRecords());
  await touch.start(await getCentre(getCard(page, 'Dana Ruiz')));
  await touch.move([BACKGROUND_POINT]);
  expect(await app.getStoredRecords('contacts')).toEqual([DANA]);
});

test('a drag near the viewport edge scrolls the board', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  const before = await getCanvasGeometry(page);
  await touch.start(await getCentre(getCard(page, 'Dana Ruiz')));
  await touch.move([{ x: 375, y: 400 }]);
  await expect
    .poll(async () => (await getCanvasGeometry(page)).x)
    .toBeLessThan(before.x - 600);
  await expect(getCard(page, 'Dana Ruiz')).toBeInViewport();
});

test('a card dropped outside the canvas returns inside it', async ({
  app,
  page,
  touch,
}) => {
  const topLeftViewport = {
    boardScale: 0.5,
    boardOffsetX: 9000,
    boardOffsetY: 9000,
  };
  await app.launch(createRecords(topLeftViewport, { ...DANA, x: 0, y: 0 }));
  // The first layout clamps the viewport, which aligns the canvas with the frame.
  const cork = await page
    .getByTestId('board-canvas')
    .locator('..')
    .boundingBox();
  await expect
    .poll(() => getCanvasGeometry(page))
    .toMatchObject(createPointMatcher(cork!));
  const start = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.drag(start, { x: 2, y: start.y - 60 });
  await expect
    .poll(() => getCentre(getCard(page, 'Dana Ruiz')))
    .toEqual(createPointMatcher(start));
});

test('a tap with 3 points of movement opens the sheet', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  const start = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.start(start);
  await touch.move([{ x: start.x + 3, y: start.y }], 1);
  await touch.end();
  await expect(page).toHaveURL('/contact/dana');
});

test('a pan from the background across a card changes no card', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  const before = await getCanvasGeometry(page);
  await touch.drag(BACKGROUND_POINT, { x: 195, y: 560 });
  expect((await getCanvasGeometry(page)).y).toBeGreaterThan(before.y + 300);
  expect(await app.getStoredRecords('contacts')).toEqual([DANA]);
});

test('a pan continues with momentum after release', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  const before = await getCanvasGeometry(page);
  await touch.swipe(BACKGROUND_POINT, { x: 195, y: 400 });
  await expect
    .poll(async () => (await getCanvasGeometry(page)).y)
    .toBeGreaterThan(before.y + 210);
});

test('a pinch that starts on a card zooms and changes no card', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  const { x, y } = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.start({ x, y });
  await page.waitForTimeout(40);
  await touch.start({ x, y: y + 100 });
  await touch.move([
    { x, y: y - 60 },
    { x, y: y + 160 },
  ]);
  await touch.end();
  expect((await getCanvasGeometry(page)).scale).toBeGreaterThan(1.3);
  expect(await app.getStoredRecords('contacts')).toEqual([DANA]);
});

test('a pinch keeps its focal point fixed', async ({ app, page, touch }) => {
  await app.launch(createRecords({}, { ...DANA, x: 860, y: 1260 }));
  const { x, y } = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.start({ x, y: y - 40 });
  await touch.start({ x, y: y + 40 });
  await touch.move(
    [
      { x, y: y - 110 },
      { x, y: y + 110 },
    ],
    30,
  );
  const centre = await getCentre(getCard(page, 'Dana Ruiz'));
  expect(Math.hypot(centre.x - x, centre.y - y)).toBeLessThan(8);
});

test('a second pointer cancels a card drag', async ({ app, page, touch }) => {
  await app.launch(createRecords());
  const start = await getCentre(getCard(page, 'Dana Ruiz'));
  await touch.start(start);
  await touch.move([{ x: start.x, y: start.y + 80 }]);
  await touch.start(BACKGROUND_POINT);
  await expect
    .poll(() => getCentre(getCard(page, 'Dana Ruiz')))
    .toEqual(createPointMatcher(start));
});

test('the viewport is restored after a restart', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords());
  await touch.drag(BACKGROUND_POINT, { x: 100, y: 300 });
  await expect
    .poll(async () => {
      const [settings] = await app.getStoredRecords('settings');
      const { y } = await getCanvasGeometry(page);
      await page.waitForTimeout(300);
      return (
        settings!.boardOffsetY > 0 && y === (await getCanvasGeometry(page)).y
      );
    })
    .toBe(true);
  const before = await getCanvasGeometry(page);
  await app.restart();
  await expect
    .poll(() => getCanvasGeometry(page))
    .toMatchObject(createPointMatcher(before));
});

test('a card far from the viewport mounts when a pan reaches it', async ({
  app,
  page,
  touch,
}) => {
  await app.launch(createRecords({}, { ...DANA, y: 2150 }));
  await expect(getCard(page, 'Dana Ruiz')).toHaveCount(0);
  await touch.start({ x: 100, y: 640 });
  await touch.move([{ x: 100, y: 130 }]);
  await expect(getCard(page, 'Dana Ruiz')).toBeInViewport();
});
