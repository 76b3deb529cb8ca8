export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export const CANVAS_WIDTH = 2000;
export const CANVAS_HEIGHT = 3000;
export const CARD_WIDTH = 170;
export const CARD_HEIGHT = 130;

export function clampNumber(
  value: number,
  minimum: number,
  maximum: number,
): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the nearest top-left `position` that keeps a card inside the canvas. */
export function clampCardPosition(position: Point): Point {
  'worklet';
  return {
    x: clampNumber(position.x, 0, CANVAS_WIDTH - CARD_WIDTH),
    y: clampNumber(position.y, 0, CANVAS_HEIGHT - CARD_HEIGHT),
  };
}

export function getCardCentre(position: Point): Point {
  return { x: position.x + CARD_WIDTH / 2, y: position.y + CARD_HEIGHT / 2 };
}

export function isCardInRectangle(
  position: Point,
  rectangle: Rectangle,
): boolean {
  return (
    position.x < rectangle.x + rectangle.width &&
    position.x + CARD_WIDTH > rectangle.x &&
    position.y < rectangle.y + rectangle.height &&
    position.y + CARD_HEIGHT > rectangle.y
  );
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}
