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

/** Makes a textarea grow with its text and report its scroll position, as on a phone. */
export function emulateMultilineInputs(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
  document.addEventListener(
    'scroll',
    (event) => {
      if (!(event.target instanceof HTMLTextAreaElement)) return;
      const { scrollLeft: x, scrollTop: y } = event.target;
      Object.assign(event, { contentOffset: { x, y } });
    },
    { capture: true },
  );
}

/**
 * Keeps the layout of a screen below a sheet, as a phone does. Under `display: none`, a
 * virtualized list measures each row as 0 points high, and so renders all of them.
 */
export function emulateCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
