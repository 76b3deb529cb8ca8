import type { Page } from '@playwright/test';

import { expect, test } from '@/test/e2e/support/fixtures';
import { getCentre } from '@/test/e2e/support/touch-driver';
import { buildLabels } from '@/test/support/record-factories';

const ROW_HEIGHT = 84;

function getLabelRows(page: Page) {
  return page.getByRole('button', { name: /^Label \d+, / });
}

function getHandleCentre(page: Page, index: number) {
  return getCentre(page.getByTestId('label-drag-handle').nth(index));
}

test.describe('the label list', () => {
  test('keeps a dragged order after a restart', async ({
    page,
    app,
    touch,
  }) => {
    await app.launch({ path: '/labels', records: { labels: buildLabels(3) } });
    const expectedOrder = [/Label 2/, /Label 3/, /Label 1/];
    await touch.drag(
      await getHandleCentre(page, 0),
      await getHandleCentre(page, 2),
    );
    await expect(getLabelRows(page)).toHaveText(expectedOrder);
    await app.restart();
    await expect(getLabelRows(page)).toHaveText(expectedOrder);
  });

  test('reorders by drag in a list that scrolls', async ({
    page,
    app,
    touch,
  }) => {
    await app.launch({
      path: '/labels',
      records: { labels: buildLabels(200) },
    });
    await touch.drag(
      await getHandleCentre(page, 1),
      await getHandleCentre(page, 4),
    );
    await expect(getLabelRows(page).nth(4)).toHaveText(/Label 2/);
  });

  test('scrolls while a dragged row is held at the bottom edge', async ({
    page,
    app,
    touch,
    session,
  }) => {
    await app.launch({
      path: '/labels',
      records: { labels: buildLabels(200) },
    });
    const { x, y } = await getHandleCentre(page, 1);
    const tabBox = await page.getByRole('tablist').boundingBox();
    await touch.start({ x, y });
    // The list takes its direction from the velocity, which a high CPU load would
    // reduce to zero, so each move carries the timestamp of one frame.
    let timestamp = Date.now() / 1000;
    for (let touchY = y; touchY < tabBox!.y; touchY += 16) {
      timestamp += 1 / 60;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: touchY, id: 0 }],
        timestamp,
      });
    }
    await expect(
      page.getByText('Label 7', { exact: true }),
    ).not.toBeInViewport();
    await touch.end();
    await expect
      .poll(async () => {
        const labels = await app.getStoredRecords('labels');
        return labels.find(({ name }) => name === 'Label 2')?.order;
      })
      .toBeGreaterThan(10);
  });

  test('still scrolls after a tap on a handle', async ({
    page,
    app,
    touch,
  }) => {
    await app.launch({
      path: '/labels',
      records: { labels: buildLabels(200) },
    });
    await page.getByTestId('label-drag-handle').nth(1).tap();
    await page.waitForTimeout(500);
    const { x, y } = await getCentre(getLabelRows(page).nth(5));
    await touch.drag({ x, y }, { x, y: y - 4 * ROW_HEIGHT });
    await expect(
      page.getByText('Label 1', { exact: true }),
    ).not.toBeInViewport();
  });

  test('scrolls by a swipe on a row', async ({ page, app, touch }) => {
    await app.launch({
      path: '/labels',
      records: { labels: buildLabels(200) },
    });
    const { x, y } = await getCentre(getLabelRows(page).nth(5));
    await touch.drag({ x, y }, { x, y: y - 4 * ROW_HEIGHT });
    await expect(getLabelRows(page).first()).not.toBeInViewport();
  });

  test('mounts only part of 200 labels', async ({ page, app }) => {
    await app.launch({
      path: '/labels',
      records: { labels: buildLabels(200) },
    });
    await expect(getLabelRows(page).nth(12)).toBeAttached();
    expect(await getLabelRows(page).count()).toBeLessThan(60);
  });

  test('scrolls to a label that is added below the visible rows', async ({
    app,
    page,
  }) => {
    await app.launch({ records: { labels: buildLabels(12) }, path: '/labels' });
    await app.tapButton('New label');
    await page.getByRole('textbox', { name: 'Label name' }).fill('Zebra');
    await app.tapButton('Save');
    await expect(
      page.getByRole('button', { name: 'Zebra, 0 people' }),
    ).toBeInViewport();
  });
});

test.describe('the label editor', () => {
  test('creates one label on a double tap', async ({ page, app }) => {
    await app.launch({ path: '/labels' });
    await app.tapButton('New label');
    await page.getByLabel('Label name').fill('Book club');
    await page.getByRole('button', { name: 'Save' }).dblclick();
    await expect(
      page.getByRole('button', { name: /^Book club/ }),
    ).toBeVisible();
    expect(await app.getStoredRecords('labels')).toHaveLength(1);
  });

  test('shows the name and its error above the keyboard at 320 × 568', async ({
    page,
    app,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 - 260 });
    await app.launch({ path: '/label/new' });
    await app.tapButton('Save');
    await expect(page.getByLabel('Label name')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('the label board', () => {
  test('has two columns at 320 points', async ({ page, app }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.launch({ path: '/label/work', scenario: 'sample' });
    const buttons = page.getByRole('button', { name: /^Take / });
    await expect(buttons.nth(1)).toBeInViewport({ ratio: 1 });
    expect((await getCentre(buttons.nth(1))).y).toBe(
      (await getCentre(buttons.first())).y,
    );
  });

  test('shows an added person at their A–Z position', async ({ page, app }) => {
    await app.launch({ path: '/label/work', scenario: 'sample' });
    const firstCardCentre = await getCentre(
      page.getByRole('button', { name: /^Dana Ruiz/ }),
    );
    await app.tapButton('Add people');
    await page.getByRole('checkbox', { name: /^Amara Okafor/ }).tap();
    await app.tapButton('Done');
    await expect
      .poll(() =>
        getCentre(page.getByRole('button', { name: /^Amara Okafor/ })),
      )
      .toEqual(firstCardCentre);
  });

  test('keeps its scroll position under a contact sheet', async ({
    page,
    app,
  }) => {
    await app.launch({ path: '/label/friends', scenario: 'sample' });
    const card = page.getByRole('button', { name: /^Priya Shah/ });
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 400);
    await expect(card).toBeInViewport({ ratio: 1 });
    await page.waitForTimeout(500);
    const cardCentre = await getCentre(card);
    await card.tap();
    await app.tapButton('Close');
    await expect.poll(() => getCentre(card)).toEqual(cardCentre);
  });

  test('mounts only the nearby cards among 10,000 contacts', async ({
    page,
    app,
  }) => {
    await app.launch({ path: '/labels', scenario: 'large' });
    await page
      .getByRole('button', { name: /, [\d,]+ people$/ })
      .first()
      .tap();
    const buttons = page.getByRole('button', { name: /^Take / });
    await expect(buttons.first()).toBeVisible();
    expect(await buttons.count()).toBeLessThan(40);
  });
});
