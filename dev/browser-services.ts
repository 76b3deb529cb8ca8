import { BrowserDatePicker } from '@/dev/browser-date-picker';
import type { Services } from '@/lib/device/services';

/** Stand-ins for the device services that a browser does not have. */
export const BROWSER_SERVICES: Partial<Services> = {
  DatePicker: BrowserDatePicker,
  linkOpener: {
    openUrl(url) {
      console.log(`openUrl ${url}`);
      return Promise.resolve(true);
    },
    openSettings() {
      console.log('openSettings');
      return Promise.resolve();
    },
  },
  playHaptic: () => undefined,
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};

/** On a phone, a multiline input grows with its text. A textarea needs this rule. */
export function addBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
