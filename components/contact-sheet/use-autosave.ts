import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useForegroundListener } from '@/components/ui/use-foreground-listener';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `save` after the last `scheduleSave`, or at once when the route loses focus,
 * the app leaves the foreground or the component unmounts. `flushSave` is idempotent.
 */
export function useAutosave(save: () => void) {
  const navigation = useNavigation();
  const [isSavePending, setIsSavePending] = useState(false);
  const debouncedSave = useDebouncedCallback(() => {
    save();
    setIsSavePending(false);
  }, AUTOSAVE_DELAY_MS);
  const flushSave: () => void = debouncedSave.flush;

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', flushSave);
    return () => {
      removeBlurListener();
      flushSave();
    };
  }, [navigation, flushSave]);

  // Android stops timers in the background, and may then end the process.
  useForegroundListener((isInForeground) => {
    if (!isInForeground) flushSave();
  });

  function scheduleSave() {
    setIsSavePending(true);
    debouncedSave();
  }

  return { isSavePending, scheduleSave, flushSave };
}
