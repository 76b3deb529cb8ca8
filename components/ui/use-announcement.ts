import { useEffect } from 'react';

import { useApplication } from '@/lib/state/application-context';

/** Has the screen reader speak each new `message`. On a phone, `role="alert"` does not. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useApplication().services;
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
}
