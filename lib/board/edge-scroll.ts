import { clampNumber } from '@/lib/board/geometry';

const EDGE_ZONE_WIDTH = 44;
/** In screen points per millisecond. */
const MAX_SPEED = 0.6;

/**
 * Returns the velocity of the viewport offset on one axis during a drag. It is zero
 * unless `position` is near an edge and nearer to it than `startPosition`, so a card
 * that starts at an edge can be dragged away from it without scrolling.
 */
export function getEdgeScrollVelocity(
  position: number,
  startPosition: number,
  viewportLength: number,
): number {
  'worklet';
  const isTowardStart = position < startPosition;
  const edgeDistance = isTowardStart ? position : viewportLength - position;
  const speed =
    clampNumber(1 - edgeDistance / EDGE_ZONE_WIDTH, 0, 1) * MAX_SPEED;
  // `-speed` would be -0 for a speed of 0, which `Object.is` distinguishes from 0.
  return isTowardStart ? speed : 0 - speed;
}
