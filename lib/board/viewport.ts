import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  clampNumber,
  type Point,
  type Rectangle,
  type Size,
} from '@/lib/board/geometry';

export const MIN_SCALE = 0.5;
const MAX_SCALE = 2;

/** The offsets displace the canvas centre from the viewport centre, in screen points. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the largest absolute offsets at which the canvas still fills `size`. */
export function getMaxOffset(scale: number, size: Size): Point {
  'worklet';
  return {
    x: Math.max(0, (CANVAS_WIDTH * scale - size.width) / 2),
    y: Math.max(0, (CANVAS_HEIGHT * scale - size.height) / 2),
  };
}

export function clampViewport(viewport: Viewport, size: Size): Viewport {
  'worklet';
  const scale = clampNumber(viewport.scale, MIN_SCALE, MAX_SCALE);
  const maxOffset = getMaxOffset(scale, size);
  return {
    scale,
    offsetX: clampNumber(viewport.offsetX, -maxOffset.x, maxOffset.x),
    offsetY: clampNumber(viewport.offsetY, -maxOffset.y, maxOffset.y),
  };
}

/** Returns the part of the canvas that is in view, in canvas points. */
export function getVisibleRectangle(viewport: Viewport, size: Size): Rectangle {
  'worklet';
  const { scale, offsetX, offsetY } = viewport;
  return {
    x: CANVAS_WIDTH / 2 - (offsetX + size.width / 2) / scale,
    y: CANVAS_HEIGHT / 2 - (offsetY + size.height / 2) / scale,
    width: size.width / scale,
    height: size.height / scale,
  };
}

/** Converts `screenPoint`, relative to the viewport's top-left corner, to canvas points. */
export function convertToCanvasPoint(
  screenPoint: Point,
  viewport: Viewport,
  size: Size,
): Point {
  'worklet';
  const { x, y } = getVisibleRectangle(viewport, size);
  return {
    x: x + screenPoint.x / viewport.scale,
    y: y + screenPoint.y / viewport.scale,
  };
}

export function convertToScreenPoint(
  canvasPoint: Point,
  viewport: Viewport,
  size: Size,
): Point {
  const { x, y } = getVisibleRectangle(viewport, size);
  return {
    x: (canvasPoint.x - x) * viewport.scale,
    y: (canvasPoint.y - y) * viewport.scale,
  };
}

export function getViewportCentre({
  scale,
  offsetX,
  offsetY,
}: Viewport): Point {
  return {
    x: CANVAS_WIDTH / 2 - offsetX / scale,
    y: CANVAS_HEIGHT / 2 - offsetY / scale,
  };
}

/** Returns the viewport at `scale` whose centre is nearest to `canvasPoint`. */
export function centreViewport(
  canvasPoint: Point,
  scale: number,
  size: Size,
): Viewport {
  'worklet';
  return clampViewport(
    {
      scale,
      offsetX: (CANVAS_WIDTH / 2 - canvasPoint.x) * scale,
      offsetY: (CANVAS_HEIGHT / 2 - canvasPoint.y) * scale,
    },
    size,
  );
}

export function panViewport(
  viewport: Viewport,
  change: Point,
  size: Size,
): Viewport {
  'worklet';
  const { scale, offsetX, offsetY } = viewport;
  return clampViewport(
    { scale, offsetX: offsetX + change.x, offsetY: offsetY + change.y },
    size,
  );
}

/** Multiplies the scale by `factor` and keeps the canvas point under `focalPoint` fixed. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  size: Size,
): Viewport {
  'worklet';
  const scale = clampNumber(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / viewport.scale;
  const focalX = focalPoint.x - size.width / 2;
  const focalY = focalPoint.y - size.height / 2;
  return clampViewport(
    {
      scale,
      offsetX: focalX + (viewport.offsetX - focalX) * ratio,
      offsetY: focalY + (viewport.offsetY - focalY) * ratio,
    },
    size,
  );
}
