import type { Rectangle, Size } from '@/lib/board/geometry';
import { getVisibleRectangle, type Viewport } from '@/lib/board/viewport';

/** In canvas points. */
const OVERSCAN = 100;
const SNAP_STEP = 100;

/**
 * Returns the part of the canvas whose cards are mounted: the visible part and a
 * margin. Its edges snap to a grid, so it changes far less often than the viewport.
 */
export function getRenderWindow(viewport: Viewport, size: Size): Rectangle {
  'worklet';
  const { x, y, width, height } = getVisibleRectangle(viewport, size);
  const left = Math.floor((x - OVERSCAN) / SNAP_STEP) * SNAP_STEP;
  const top = Math.floor((y - OVERSCAN) / SNAP_STEP) * SNAP_STEP;
  const right = Math.ceil((x + width + OVERSCAN) / SNAP_STEP) * SNAP_STEP;
  const bottom = Math.ceil((y + height + OVERSCAN) / SNAP_STEP) * SNAP_STEP;
  return { x: left, y: top, width: right - left, height: bottom - top };
}
