import { Linking, Platform } from 'react-native';

import type { LinkOpener } from '@/lib/device/link-opener';

export const nativeLinkOpener: LinkOpener = {
  async openUrl(url) {
    // iOS rejects when it cannot open a scheme that Info.plist does not list.
    const canOpen = await Linking.canOpenURL(url).catch(() => false);
    if (!canOpen) return false;
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its call confirmation.
      return Platform.OS === 'ios' && url.startsWith('tel:');
    }
  },
  openSettings: () => Linking.openSettings(),
};
