// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/shell/app-root';
import {
  BROWSER_SERVICES,
  emulateCoveredScreenLayout,
  emulateMultilineInputs,
} from '@/dev/browser-services';
import { suppressCanvasMouseEvents } from '@/dev/browser-touch';
import { createFakeAddressBook } from '@/dev/fake-address-book';
import { applyScenario } from '@/dev/scenarios';
import { createNativeServices } from '@/lib/device/native-services';

const isBrowser = Platform.OS === 'web';
const parameters = new URLSearchParams(
  isBrowser
    ? window.location.search
    : { scenario: process.env.EXPO_PUBLIC_SCENARIO ?? '' },
);

if (isBrowser) {
  emulateMultilineInputs();
  emulateCoveredScreenLayout();
}

const services = applyScenario(parameters, {
  ...createNativeServices(),
  ...(isBrowser && BROWSER_SERVICES),
  addressBook: createFakeAddressBook({ permission: 'granted' }),
});

if (isBrowser) suppressCanvasMouseEvents();

registerRootComponent(() => <AppRoot services={services} />);
