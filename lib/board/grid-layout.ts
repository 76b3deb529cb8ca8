import {
  CANVAS_WIDTH,
  CARD_WIDTH,
  clampCardPosition,
  clampNumber,
  type Point,
  type Size,
} from '@/lib/board/geometry';
import { centreViewport, MIN_SCALE, type Viewport } from '@/lib/board/viewport';

const GRID_MARGIN = 40;
const COLUMN_WIDTH = 190;
const ROW_HEIGHT = 150;
const COLUMN_COUNT = 5;
const ROW_COUNT = 19;
const CELLS_PER_HALF = COLUMN_COUNT * ROW_COUNT;
const LAYER_OFFSET = 6;

export const GRID_CELL_COUNT = 2 * CELLS_PER_HALF;

/**
 * Returns the position of the card at `index` in the grid. The left half of the
 * canvas fills first, then the right half, then both again with a small offset.
 */
export function getGridPosition(index: number): Point {
  const layerOffset = Math.floor(index / GRID_CELL_COUNT) * LAYER_OFFSET;
  const halfIndex = Math.floor(index / CELLS_PER_HALF) % 2;
  const cellIndex = index % CELLS_PER_HALF;
  const column = cellIndex % COLUMN_COUNT;
  const row = Math.floor(cellIndex / COLUMN_COUNT);
  return clampCardPosition({
    x:
      (halfIndex * CANVAS_WIDTH) / 2 +
      GRID_MARGIN +
      column * COLUMN_WIDTH +
      layerOffset,
    y: GRID_MARGIN + row * ROW_HEIGHT + layerOffset,
  });
}

/** Returns the top-left viewport that shows the most columns without exceeding `maxScale`. */
export function getGridViewport(
  cardCount: number,
  maxScale: number,
  size: Size,
): Viewport {
  const lastColumn = getGridPosition(Math.min(cardCount, COLUMN_COUNT) - 1);
  const gridWidth = lastColumn.x + CARD_WIDTH + GRID_MARGIN;
  // Zooming out on several layers would mount hundreds of covered cards.
  const isLayered = cardCount > GRID_CELL_COUNT;
  const scale = isLayered
    ? maxScale
    : clampNumber(size.width / gridWidth, MIN_SCALE, maxScale);
  return centreViewport({ x: 0, y: 0 }, scale, size);
}
