import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Rectangle } from '@/lib/board/geometry';
import { useApplication } from '@/lib/state/application-context';

/** Holds the state of a `Menu` that opens beside `anchorRef` and returns the focus to it. */
export function useMenuAnchor() {
  const anchorRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<Rectangle>();
  const { screenReader } = useApplication().services;

  useEffect(() => {
    const view = anchorRef.current;
    if (anchor && view) return () => screenReader.moveFocus(view);
  }, [anchor, screenReader]);

  return {
    anchorRef,
    /** Undefined while the menu is closed. */
    anchor,
    openMenu: () =>
      anchorRef.current?.measure((_x, _y, width, height, x, y) =>
        setAnchor({ x, y, width, height }),
      ),
    closeMenu: () => setAnchor(undefined),
  };
}
