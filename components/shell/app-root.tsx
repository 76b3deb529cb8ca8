import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ApplicationProvider } from '@/components/shell/application-provider';
import type { Services } from '@/lib/device/services';

const routeContext = require.context('../../app');

// `RootLayout` hides the splash screen once the fonts and the data have loaded.
void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  return (
    <ApplicationProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ApplicationProvider>
  );
}
