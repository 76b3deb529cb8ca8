import * as fc from 'fast-check';

import {
  getDraggedSectionIndex,
  getRailLayout,
  getSlotSectionIndex,
  getTappedSectionIndex,
} from '@/lib/contacts/rail-layout';

const sectionCounts = fc.integer({ min: 2, max: 200 });
const heights = fc.integer({ min: 200, max: 900 });

it('gives each of 27 sections a slot on a tall screen', () => {
  expect(getRailLayout(27, 520)).toMatchObject({
    slotCount: 27,
    sectionsPerSlot: 1,
  });
});

it('fits any number of sections into the available height', () => {
  fc.assert(
    fc.property(sectionCounts, heights, (sectionCount, height) => {
      const { slotCount, slotHeight } = getRailLayout(sectionCount, height);
      expect(Math.round(slotCount * slotHeight)).toBeLessThanOrEqual(height);
    }),
  );
});

it('reaches every section, and no other index, with a drag past both ends', () => {
  fc.assert(
    fc.property(sectionCounts, heights, (sectionCount, height) => {
      const layout = getRailLayout(sectionCount, height);
      const indices = new Set<number>();
      for (let y = -50; y < height + 50; y += 0.5)
        indices.add(getDraggedSectionIndex(layout, y));
      expect([...indices]).toEqual([...Array(sectionCount).keys()]);
    }),
  );
});

it('maps a tap anywhere in a slot to the section drawn in it', () => {
  const layout = getRailLayout(120, 312);
  const top = 4 * layout.slotHeight;
  const expected = getSlotSectionIndex(layout, 4);
  expect(getTappedSectionIndex(layout, top + 1)).toBe(expected);
  expect(getTappedSectionIndex(layout, top + layout.slotHeight - 1)).toBe(
    expected,
  );
});
