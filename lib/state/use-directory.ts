import { useEffect } from 'react';

import type { DirectoryEntry } from '@/lib/contacts/contact-directory';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';

/** Leaves the JavaScript thread to the Board's first frames. */
const BUILD_DELAY_MS = 300;

/** Returns every contact in A–Z order. A card drop does not change the array's identity. */
export function useDirectoryEntries(): readonly DirectoryEntry[] {
  const { directory } = useApplication();
  return useApplicationState((state) => directory.getEntries(state.contacts));
}

/** Builds the directory in short tasks after launch, so that the Index opens at once. */
export function useDirectoryPrebuild(): void {
  const { directory, state } = useApplication();
  useEffect(() => {
    let timeout = setTimeout(function buildNextSlice() {
      if (!directory.buildSlice(state.getState().contacts))
        timeout = setTimeout(buildNextSlice);
    }, BUILD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [directory, state]);
}
