import { expect, type Page } from '@playwright/test';

import { CANVAS_WIDTH, type Point } from '@/lib/board/geometry';

/** Locates the card whose accessible name starts with `name`. */
export function getCard(page: Page, name: string) {
  return page
    .getByTestId('board-canvas')
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

/** Returns the canvas's scale and its top-left corner on the screen. */
export async function getCanvasGeometry(page: Page) {
  const { x, y, width } = (await page
    .getByTestId('board-canvas')
    .boundingBox())!;
  return { x, y, scale: width / CANVAS_WIDTH };
}

/** Returns the accessible name of the control that is drawn on top at `point`. */
export function getTopControlName(page: Page, point: Point) {
  return page.evaluate(
    ({ x, y }) =>
      document.elementFromPoint(x, y)?.closest('[role=button]')?.ariaLabel,
    point,
  );
}

/** Returns a matcher for a point within 0.5 of (`x`, `y`). */
export function createPointMatcher({ x, y }: Point) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}
