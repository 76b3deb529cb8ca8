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
  screenReader: {
    // A browser announces `role="alert"` itself.
    announce: () => undefined,
    moveFocus(view) {
      if (!(view instanceof HTMLElement)) return;
      if (!view.hasAttribute('tabindex')) view.tabIndex = -1;
      view.focus({ preventScroll: true });
    },
  },
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
