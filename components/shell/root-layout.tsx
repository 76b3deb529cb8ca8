import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LoadErrorScreen } from '@/components/shell/error-screens';
import { useNoticeTimeout } from '@/components/shell/use-notice-timeout';
import { useApplicationState } from '@/lib/state/application-context';
import { useDirectoryPrebuild } from '@/lib/state/use-directory';
import { FONT_ASSETS } from '@/lib/theme/font-assets';
import { createThemedStyles, useColour } from '@/lib/theme/theme';

function RouteStack() {
  useDirectoryPrebuild();
  useNoticeTimeout();
  const styles = useStyles();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: 'modal',
        animation: 'slide_from_bottom',
        contentStyle: styles.root,
      }}
    >
      <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      <Stack.Screen
        name="label/[id]/index"
        options={{ presentation: 'fullScreenModal' }}
      />
    </Stack>
  );
}

export function RootLayout() {
  const styles = useStyles();
  const indicatorColour = useColour('primary');
  const loadStatus = useApplicationState((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading"
          color={indicatorColour}
          style={styles.root}
        />
      )}
      {!isLoading &&
        (loadStatus === 'ready' ? <RouteStack /> : <LoadErrorScreen />)}
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  root: { flex: 1, backgroundColor: colours.background },
}));
