import { clampCardPosition } from '@/lib/board/geometry';
import { getGridPosition, getGridViewport } from '@/lib/board/grid-layout';

const getGridPositions = (count) =>
  Array.from({ length: count }, (_, index) => getGridPosition(index));

it.each([
  [1, 40, 40],
  [5, 800, 40],
  [6, 40, 190],
  [95, 800, 2740],
  [96, 1040, 40],
  [190, 1800, 2740],
  [191, 46, 46],
  [381, 52, 52],
])('positions card %i at (%i, %i)', (cardNumber, x, y) => {
  expect(getGridPosition(cardNumber - 1)).toEqual({ x, y });
});

it.each([120, 1000, 20_000])('keeps %i cards inside the canvas', (count) => {
  const positions = getGridPositions(count);

  expect(positions.map(clampCardPosition)).toEqual(positions);
});

it('gives each of 1,000 cards its own position', () => {
  const keys = getGridPositions(1000).map(({ x, y }) => `${x},${y}`);

  expect(new Set(keys).size).toBe(1000);
});

it.each([
  ['keeps the scale when the columns fit', 1, 0.9],
  ['reduces the scale until the columns fit', 2, 0.75],
  ['stops at the minimum scale', 7, 0.5],
])('%s', (_, cardCount, expectedScale) => {
  const size = { width: 330, height: 640 };

  expect(getGridViewport(cardCount, 0.9, size).scale).toBe(expectedScale);
});

it('keeps the scale when the grid has several layers', () => {
  expect(getGridViewport(191, 0.9, { width: 366, height: 640 }).scale).toBe(
    0.9,
  );
});
