import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { PULSE_DURATION_MS } from '@/components/board/use-card-motion';
import { clearCardPulse } from '@/lib/state/actions/viewport-actions';
import {
  useApplication,
  useApplicationState,
} from '@/lib/state/application-context';

/** Returns the id of the card to pulse, for the duration of one pulse on the focused Board. */
export function usePulsedContactId(): string | undefined {
  const app = useApplication();
  const isFocused = useIsFocused();
  const contactId = useApplicationState((state) =>
    isFocused ? state.pulsedContactId : undefined,
  );

  useEffect(() => {
    if (contactId === undefined) return;
    const timeout = setTimeout(() => clearCardPulse(app), PULSE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [app, contactId]);
  return contactId;
}
