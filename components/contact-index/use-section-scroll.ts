import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Section, SectionRow } from '@/lib/contacts/section-rows';

/** A native scroll view rounds its offset to whole pixels. */
const OFFSET_TOLERANCE = 1;

/** Tracks the section at the top of a `FlashList`, and scrolls to a section. */
export function useSectionScroll(sections: readonly Section[]) {
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  const [sectionIndex, setSectionIndex] = useState(0);
  const [scrollTarget, setScrollTarget] = useState<{ index: number }>();

  // `scrollToIndex` spans several renders, and overlapping calls can finish out of
  // order. From a layout effect it runs synchronously, for the latest target only.
  useLayoutEffect(() => {
    if (!scrollTarget) return;
    void listRef.current?.scrollToIndex({ ...scrollTarget, animated: false });
  }, [scrollTarget]);

  function scrollToSection(index: number) {
    const section = sections[index];
    if (!section) return;
    setSectionIndex(index);
    setScrollTarget({ index: section.rowIndex });
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const list = listRef.current;
    if (!list) return;
    const offset = event.nativeEvent.contentOffset.y + OFFSET_TOLERANCE;
    const topIndex = sections.findLastIndex(
      ({ rowIndex }) => (list.getLayout(rowIndex)?.y ?? Infinity) <= offset,
    );
    const isAtEnd =
      offset + list.getWindowSize().height >=
      list.getChildContainerDimensions().height;
    // The last sections cannot reach the top, yet stay current after a jump to them.
    setSectionIndex((index) => Math.max(topIndex, isAtEnd ? index : 0));
  }

  return {
    listRef,
    currentSectionIndex: Math.min(sectionIndex, sections.length - 1),
    scrollToSection,
    handleScroll,
  };
}
