import { useThrottledCallback } from 'use-debounce';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps an `action` that removes an item from a list. The next item moves under the
 * finger, where the second tap of a double tap would remove it too.
 */
export function useDoubleTapGuard<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  return useThrottledCallback(action, DOUBLE_TAP_INTERVAL_MS, {
    trailing: false,
  });
}
