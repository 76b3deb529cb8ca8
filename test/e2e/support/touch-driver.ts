import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/lib/board/geometry';

const MOVE_STEP_COUNT = 12;
const SWIPE_STEP_MS = 12;
const LONG_PRESS_MS = 700;
/** Long enough for the measured velocity to reach zero, so that no momentum follows. */
const PAUSE_BEFORE_RELEASE_MS = 150;

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
  };
}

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
    timeMs?: number,
  ) {
    currentPoints = points;
    await session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: timeMs && timeMs / 1000,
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
          origins.map((origin, index) =>
            interpolatePoint(origin, targets[index]!, ratio),
          ),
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
    /** Releases while moving. Set timestamps keep the velocity independent of machine load. */
    async swipe(from: Point, to: Point) {
      const startTimeMs = Date.now();
      const getTimeMs = (step: number) => startTimeMs + step * SWIPE_STEP_MS;
      await dispatch('touchStart', [from], startTimeMs);
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const point = interpolatePoint(from, to, step / MOVE_STEP_COUNT);
        await dispatch('touchMove', [point], getTimeMs(step));
      }
      await dispatch('touchEnd', [], getTimeMs(MOVE_STEP_COUNT));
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
