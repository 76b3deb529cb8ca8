import { clampNumber } from '@/lib/board/geometry';

const MIN_SLOT_HEIGHT = 13;
const MAX_SLOT_HEIGHT = 26;
const MIN_CONDENSED_SLOT_COUNT = 3;

/** The letter rail as a column of slots of equal height. */
export interface RailLayout {
  slotCount: number;
  slotHeight: number;
  /** 1 if every section has a slot. Above 1, letters alternate with dots. */
  sectionsPerSlot: number;
}

/** Fits `sectionCount` sections, at least two, into `availableHeight` points. */
export function getRailLayout(
  sectionCount: number,
  availableHeight: number,
): RailLayout {
  const capacity = Math.max(
    MIN_CONDENSED_SLOT_COUNT,
    Math.floor(availableHeight / MIN_SLOT_HEIGHT),
  );
  // With an odd count, a condensed rail starts and ends with a letter.
  const oddCapacity = capacity % 2 === 1 ? capacity : capacity - 1;
  const slotCount = sectionCount <= capacity ? sectionCount : oddCapacity;
  return {
    slotCount,
    slotHeight: clampNumber(
      availableHeight / slotCount,
      MIN_SLOT_HEIGHT,
      MAX_SLOT_HEIGHT,
    ),
    sectionsPerSlot: (sectionCount - 1) / (slotCount - 1),
  };
}

/** `slotIndex` can be fractional, and is clamped to the rail. */
export function getSlotSectionIndex(
  { slotCount, sectionsPerSlot }: RailLayout,
  slotIndex: number,
): number {
  return Math.round(clampNumber(slotIndex, 0, slotCount - 1) * sectionsPerSlot);
}

/** Returns the section of the slot at `y`, so that a tap goes to the letter drawn there. */
export function getTappedSectionIndex(layout: RailLayout, y: number): number {
  return getSlotSectionIndex(layout, Math.floor(y / layout.slotHeight));
}

/** Interpolates between slots, so that a drag also reaches sections without a slot. */
export function getDraggedSectionIndex(layout: RailLayout, y: number): number {
  return getSlotSectionIndex(layout, y / layout.slotHeight - 0.5);
}
