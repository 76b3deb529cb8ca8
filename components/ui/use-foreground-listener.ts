import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the app enters or leaves the foreground. On iOS, leaving can
 * call it twice: for `inactive` and then for `background`.
 */
export function useForegroundListener(
  listener: (isInForeground: boolean) => void,
): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      callListener(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
