import * as fc from 'fast-check';

import {
  findNearestCard,
  sortCardsInReadingOrder,
} from '@/lib/board/card-order';
import { getEdgeScrollVelocity } from '@/lib/board/edge-scroll';
import { findTopCardAt } from '@/lib/board/hit-test';
import { getRenderWindow } from '@/lib/board/render-window';
import { getVisibleRectangle } from '@/lib/board/viewport';

const CARD = { id: 'lower', x: 100, y: 100, z: 1, tilt: 0 };

describe('findTopCardAt', () => {
  it('returns the card with the highest z where two overlap', () => {
    const upperCard = { ...CARD, id: 'upper', z: 2 };
    expect(findTopCardAt({ x: 150, y: 150 }, [upperCard, CARD])).toBe(
      upperCard,
    );
  });

  it('returns undefined on cork', () => {
    expect(findTopCardAt({ x: 99, y: 150 }, [CARD])).toBeUndefined();
  });

  it('follows the tilt of the card', () => {
    const pointAboveLeftCorner = { x: 115, y: 96 };
    expect(
      findTopCardAt(pointAboveLeftCorner, [{ ...CARD, tilt: 6 }]),
    ).toBeDefined();
    expect(
      findTopCardAt(pointAboveLeftCorner, [{ ...CARD, tilt: -6 }]),
    ).toBeUndefined();
  });
});

describe('getEdgeScrollVelocity', () => {
  it.each([
    { position: 5, startPosition: 200, expectedSign: 1 },
    { position: 395, startPosition: 200, expectedSign: -1 },
    { position: 300, startPosition: 200, expectedSign: 0 },
    { position: 20, startPosition: 5, expectedSign: 0 },
  ])(
    'has sign $expectedSign for a drag from $startPosition to $position of 400',
    ({ position, startPosition, expectedSign }) => {
      expect(
        Math.sign(getEdgeScrollVelocity(position, startPosition, 400)),
      ).toBe(expectedSign);
    },
  );
});

it('reads slightly uneven cards as one row', () => {
  const cards = [
    { x: 0, y: 140 },
    { x: 200, y: 120 },
    { x: 0, y: 300 },
  ];
  expect(sortCardsInReadingOrder([...cards].reverse())).toEqual(cards);
});

it('finds the card whose centre is nearest', () => {
  const distantCard = { ...CARD, x: 900 };
  expect(findNearestCard([CARD, distantCard], { x: 700, y: 0 })).toBe(
    distantCard,
  );
});

it('renders a window that contains the visible rectangle', () => {
  const size = { width: 366, height: 640 };
  const offset = fc.integer({ min: -2000, max: 2000 });
  const scale = fc.double({ min: 0.5, max: 2, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ scale, offsetX: offset, offsetY: offset }),
      (viewport) => {
        const outer = getRenderWindow(viewport, size);
        const inner = getVisibleRectangle(viewport, size);
        const margins = [
          inner.x - outer.x,
          inner.y - outer.y,
          outer.x + outer.width - inner.x - inner.width,
          outer.y + outer.height - inner.y - inner.height,
        ];
        expect(Math.min(...margins)).toBeGreaterThan(0);
      },
    ),
  );
});
