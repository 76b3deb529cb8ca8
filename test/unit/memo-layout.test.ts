import * as fc from 'fast-check';

import {
  getMemoLayout,
  getMemoPosition,
  getMemoTilt,
  MEMO_FOOTER_HEIGHT,
  MEMO_TEXT_TOP,
} from '@/lib/memos/memo-layout';

describe('getMemoLayout', () => {
  it('is square on a 390-point screen at the default font size', () => {
    expect(getMemoLayout(390, 24)).toEqual({
      width: 167,
      height: 167,
      lineCount: 4,
    });
  });

  it('increases its height to keep three lines at the largest font size', () => {
    expect(getMemoLayout(320, 48)).toEqual({
      width: 132,
      height: 212,
      lineCount: 3,
    });
  });

  it('has as many whole lines as fit above the footer', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 280, max: 1024 }),
        fc.integer({ min: 18, max: 48 }),
        (gridWidth, lineHeight) => {
          const { height, lineCount } = getMemoLayout(gridWidth, lineHeight);
          const textHeight = height - MEMO_TEXT_TOP - MEMO_FOOTER_HEIGHT;
          expect(lineCount * lineHeight).toBeLessThanOrEqual(textHeight);
          expect((lineCount + 1) * lineHeight).toBeGreaterThanOrEqual(
            textHeight,
          );
        },
      ),
    );
  });
});

describe('getMemoPosition', () => {
  it('puts index 3 in the second column of the second row', () => {
    expect(getMemoPosition(3, { width: 167, height: 167 })).toEqual({
      x: 204,
      y: 207,
    });
  });
});

describe('getMemoTilt', () => {
  it('has a magnitude between 0 and 2 degrees, exclusive', () => {
    fc.assert(
      fc.property(fc.uuid(), (id) => {
        expect(Math.abs(getMemoTilt(id))).toBeGreaterThan(0);
        expect(Math.abs(getMemoTilt(id))).toBeLessThan(2);
      }),
    );
  });
});
