import type { SharedValue } from 'react-native-reanimated';

import {
  readViewport,
  writeViewport,
  type AnimatedViewport,
} from '@/components/board/animated-viewport';
import { getEdgeScrollVelocity } from '@/lib/board/edge-scroll';
import type { Point } from '@/lib/board/geometry';
import type { CardGeometry } from '@/lib/board/hit-test';
import { convertToCanvasPoint, panViewport } from '@/lib/board/viewport';

/** The current or the latest drag. It lives on the UI thread until it ends. */
export interface CardDrag {
  contactId: string;
  phase: 'active' | 'dropped' | 'cancelled';
  /** The card's top-left corner, in canvas points. */
  position: Point;
  /** From `position` to the point that is held, in canvas points. */
  grabOffset: Point;
  /** Relative to the viewport, in screen points. */
  startPointer: Point;
  pointer: Point;
}

type DragValue = SharedValue<CardDrag | undefined>;

function getOffsetCanvasPoint(
  viewport: AnimatedViewport,
  pointer: Point,
  offset: Point,
): Point {
  'worklet';
  const { x, y } = convertToCanvasPoint(
    pointer,
    readViewport(viewport),
    viewport.size.get(),
  );
  return { x: x - offset.x, y: y - offset.y };
}

export function beginCardDrag(
  drag: DragValue,
  viewport: AnimatedViewport,
  card: CardGeometry,
  pointer: Point,
): void {
  'worklet';
  drag.set({
    contactId: card.id,
    phase: 'active',
    position: { x: card.x, y: card.y },
    grabOffset: getOffsetCanvasPoint(viewport, pointer, card),
    startPointer: pointer,
    pointer,
  });
}

export function moveCardDrag(
  drag: DragValue,
  viewport: AnimatedViewport,
  pointer: Point,
): void {
  'worklet';
  const currentDrag = drag.get();
  if (currentDrag?.phase !== 'active') return;
  drag.set({
    ...currentDrag,
    pointer,
    position: getOffsetCanvasPoint(viewport, pointer, currentDrag.grabOffset),
  });
}

/** Scrolls for `durationMs` if the pointer is near the frame, keeping the card under it. */
export function scrollAtEdge(
  drag: DragValue,
  viewport: AnimatedViewport,
  durationMs: number,
): void {
  'worklet';
  const currentDrag = drag.get();
  if (currentDrag?.phase !== 'active') return;
  const { pointer, startPointer } = currentDrag;
  const size = viewport.size.get();
  const x =
    getEdgeScrollVelocity(pointer.x, startPointer.x, size.width) * durationMs;
  const y =
    getEdgeScrollVelocity(pointer.y, startPointer.y, size.height) * durationMs;
  if (x === 0 && y === 0) return;
  writeViewport(viewport, panViewport(readViewport(viewport), { x, y }, size));
  moveCardDrag(drag, viewport, pointer);
}

/** Returns the ended drag, or undefined if none was active. */
export function endCardDrag(
  drag: DragValue,
  phase: 'dropped' | 'cancelled',
): CardDrag | undefined {
  'worklet';
  const currentDrag = drag.get();
  if (currentDrag?.phase !== 'active') return undefined;
  const endedDrag = { ...currentDrag, phase };
  drag.set(endedDrag);
  return endedDrag;
}
