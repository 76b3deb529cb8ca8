import * as fc from 'fast-check';

import { CARD_GAP, getLabelBoardLayout } from '@/lib/labels/label-board-layout';

describe('getLabelBoardLayout', () => {
  it.each([
    [296, 2],
    [406, 2],
    [744, 3],
  ])('divides %i points of width into %i columns', (corkWidth, columnCount) => {
    expect(getLabelBoardLayout(corkWidth).columnCount).toBe(columnCount);
  });

  it('keeps cardScale at 0.75 or more at a width of 296', () => {
    expect(getLabelBoardLayout(296).cardScale).toBeGreaterThanOrEqual(0.75);
  });

  it('fills corkWidth exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 296, max: 1400 }), (corkWidth) => {
        const { columnCount, cardWidth, margin } =
          getLabelBoardLayout(corkWidth);
        const rowWidth = columnCount * (cardWidth + CARD_GAP) - CARD_GAP;
        expect(rowWidth + 2 * margin).toBeCloseTo(corkWidth);
      }),
    );
  });
});
