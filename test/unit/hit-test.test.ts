import { findTopCardAt } from '@/lib/board/hit-test';

const CARD = { id: 'lower', x: 100, y: 100, z: 1, tilt: 0 };

describe('findTopCardAt', () => {
  it('returns the card with the highest z where two overlap', () => {
    const upperCard = { ...CARD, id: 'upper', z: 2 };
    expect(findTopCardAt({ x: 150, y: 150 }, [upperCard, CARD])).toBe(
      upperCard,
    );
  });

  it('returns undefined outside every card', () => {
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
