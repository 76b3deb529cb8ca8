import { useRef } from 'react';
import type { View } from 'react-native';

import { useApplication } from '@/lib/state/application-context';

/** Returns props that move the screen reader's focus to a view at its first layout. */
export function useInitialFocus() {
  const { screenReader } = useApplication().services;
  const ref = useRef<View>(null);
  const hasFocused = useRef(false);

  function onLayout() {
    if (hasFocused.current || !ref.current) return;
    hasFocused.current = true;
    screenReader.moveFocus(ref.current);
  }
  return { ref, onLayout };
}
