import { useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Rectangle } from '@/lib/board/geometry';

/** Holds the state of a `Menu` that opens beside the view with `anchorRef`. */
export function useMenuAnchor() {
  const anchorRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<Rectangle>();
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
