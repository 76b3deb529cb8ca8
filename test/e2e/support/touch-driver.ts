import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/lib/board/geometry';

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MS = 700;
/** Long enough for the measured velocity to reach zero, so that no momentum follows. */
const PAUSE_BEFORE_RELEASE_MS = 150;

export async function getCentre(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch events through the DevTools protocol, one point for each pointer. */
export function createTouchDriver(page: Page, session: CDPSession) {
  let currentPoints: Point[] = [];

  async function dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    currentPoints = points;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  const driver = {
    /** Adds a touch point. */
    start: (point: Point) => dispatch('touchStart', [...currentPoints, point]),
    async move(targets: Point[], stepCount = MOVE_STEP_COUNT) {
      const origins = currentPoints;
      for (let step = 1; step <= stepCount; step += 1) {
        const ratio = step / stepCount;
        await dispatch(
          'touchMove',
          origins.map(({ x, y }, index) => ({
            x: x + (targets[index]!.x - x) * ratio,
            y: y + (targets[index]!.y - y) * ratio,
          })),
        );
      }
    },
    /** Ends every touch. */
    end: () => dispatch('touchEnd', []),
    async drag(from: Point, to: Point) {
      await driver.start(from);
      await driver.move([to]);
      await page.waitForTimeout(PAUSE_BEFORE_RELEASE_MS);
      await driver.end();
    },
    async longPress(point: Point) {
      await driver.start(point);
      await page.waitForTimeout(LONG_PRESS_MS);
      await driver.end();
    },
  };
  return driver;
}

export type TouchDriver = ReturnType<typeof createTouchDriver>;
