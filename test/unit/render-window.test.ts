import * as fc from 'fast-check';

import { getRenderWindow } from '@/lib/board/render-window';
import { getVisibleRectangle } from '@/lib/board/viewport';

it('returns a window that contains the visible rectangle', () => {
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
