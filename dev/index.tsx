// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/shell/app-root';
import { emulatePhone } from '@/dev/browser-emulation';
import { BROWSER_SERVICES } from '@/dev/browser-services';
import { createFakeAddressBook } from '@/dev/fake-address-book';
import { applyScenario } from '@/dev/scenarios';
import { createNativeServices } from '@/lib/device/native-services';

const isBrowser = Platform.OS === 'web';
const parameters = new URLSearchParams(
  isBrowser
    ? window.location.search
    : { scenario: process.env.EXPO_PUBLIC_SCENARIO ?? '' },
);

if (isBrowser) emulatePhone();

const services = applyScenario(parameters, {
  ...createNativeServices(),
  ...(isBrowser && BROWSER_SERVICES),
  addressBook: createFakeAddressBook({ permission: 'granted' }),
});

registerRootComponent(() => <AppRoot services={services} />);
