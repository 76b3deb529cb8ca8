import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's Back navigation with `onBack` while the screen is focused. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
