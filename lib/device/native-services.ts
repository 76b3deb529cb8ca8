import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { nativeAddressBook } from '@/lib/device/native-address-book';
import { NativeDatePicker } from '@/lib/device/native-date-picker';
import { playNativeHaptic } from '@/lib/device/native-haptics';
import { nativeLinkOpener } from '@/lib/device/native-link-opener';
import { getDeviceLocale } from '@/lib/device/native-locale';
import { nativeScreenReader } from '@/lib/device/native-screen-reader';
import type { Services } from '@/lib/device/services';
import { createKeyValueStore } from '@/lib/storage/key-value-store';

export function createNativeServices(): Services {
  return {
    store: createKeyValueStore(AsyncStorage),
    addressBook: nativeAddressBook,
    linkOpener: nativeLinkOpener,
    DatePicker: NativeDatePicker,
    playHaptic: playNativeHaptic,
    screenReader: nativeScreenReader,
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    locale: getDeviceLocale(),
    createId: randomUUID,
    getCurrentDate: () => new Date(),
    getRandomNumber: Math.random,
  };
}
