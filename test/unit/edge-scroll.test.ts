import { getEdgeScrollVelocity } from '@/lib/board/edge-scroll';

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
