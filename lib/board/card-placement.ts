import {
  CARD_HEIGHT,
  CARD_WIDTH,
  clampCardPosition,
  getCardCentre,
  getDistance,
  isCardInRectangle,
  type Point,
} from '@/lib/board/geometry';
import { getGridPosition, GRID_CELL_COUNT } from '@/lib/board/grid-layout';

const MAX_TILT_DEGREES = 6;
const MAX_JITTER = 40;
const CASCADE_STEP = 28;
/** In order of preference. Three steps keep a card in view at the maximum scale. */
const CASCADE_STEP_COUNTS = [0, 1, 2, 3, -1, -2, -3];

type GetRandomNumber = () => number;

function getRandomDeviation(
  maximum: number,
  getRandomNumber: GetRandomNumber,
): number {
  return (getRandomNumber() * 2 - 1) * maximum;
}

export function getRandomTilt(getRandomNumber: GetRandomNumber): number {
  return Number(
    getRandomDeviation(MAX_TILT_DEGREES, getRandomNumber).toFixed(1),
  );
}

function centreCard(centre: Point): Point {
  return clampCardPosition({
    x: Math.round(centre.x - CARD_WIDTH / 2),
    y: Math.round(centre.y - CARD_HEIGHT / 2),
  });
}

export function getJitteredPosition(
  centre: Point,
  getRandomNumber: GetRandomNumber,
): Point {
  return centreCard({
    x: centre.x + getRandomDeviation(MAX_JITTER, getRandomNumber),
    y: centre.y + getRandomDeviation(MAX_JITTER, getRandomNumber),
  });
}

/**
 * Centres a card on `centre`, shifted diagonally until it hides none of `cards`
 * exactly. A full diagonal continues in the diagonals below and above it.
 */
export function getCascadedPosition(
  centre: Point,
  cards: readonly Point[],
): Point {
  const positions = CASCADE_STEP_COUNTS.flatMap((verticalStepCount) =>
    CASCADE_STEP_COUNTS.map((diagonalStepCount) =>
      centreCard({
        x: centre.x + diagonalStepCount * CASCADE_STEP,
        y: centre.y + (diagonalStepCount + verticalStepCount) * CASCADE_STEP,
      }),
    ),
  );
  const freePosition = positions.find((position) =>
    cards.every((card) => getDistance(card, position) >= CASCADE_STEP / 2),
  );
  return freePosition ?? centreCard(centre);
}

function getPositionKey({ x, y }: Point): string {
  return `${x},${y}`;
}

/**
 * Yields the grid cells that overlap none of `cards`, nearest to `centre` first,
 * then the cells of each further grid layer that hide no card exactly.
 */
export function* generateFreeGridPositions(
  centre: Point,
  cards: readonly Point[],
): Generator<Point, never> {
  const getCellDistance = (index: number) =>
    getDistance(getCardCentre(getGridPosition(index)), centre);
  const cellIndices = Array.from(
    { length: GRID_CELL_COUNT },
    (_, index) => index,
  ).sort((left, right) => getCellDistance(left) - getCellDistance(right));

  for (const index of cellIndices) {
    const position = getGridPosition(index);
    const cell = { ...position, width: CARD_WIDTH, height: CARD_HEIGHT };
    if (!cards.some((card) => isCardInRectangle(card, cell))) yield position;
  }
  const cardPositionKeys = new Set(cards.map(getPositionKey));
  for (let layer = 1; ; layer += 1) {
    for (const index of cellIndices) {
      const position = getGridPosition(layer * GRID_CELL_COUNT + index);
      if (!cardPositionKeys.has(getPositionKey(position))) yield position;
    }
  }
}
