import type { AddressBook } from '@/lib/device/address-book';
import type { DatePicker } from '@/lib/device/date-picker';
import type { PlayHaptic } from '@/lib/device/haptics';
import type { LinkOpener } from '@/lib/device/link-opener';
import type { ScreenReader } from '@/lib/device/screen-reader';
import type { AppearancePreference } from '@/lib/settings/settings-schema';
import type { Store } from '@/lib/storage/store';

/** Everything that the app takes from its host. An entry point supplies it. */
export interface Services {
  store: Store;
  addressBook: AddressBook;
  linkOpener: LinkOpener;
  DatePicker: DatePicker;
  playHaptic: PlayHaptic;
  screenReader: ScreenReader;
  /** Applies `appearance` to system-drawn controls: keyboard, pickers, dialogs. */
  setSystemAppearance: (appearance: AppearancePreference) => void;
  /** A BCP 47 language tag that `Intl` accepts. */
  locale: string;
  createId: () => string;
  getCurrentDate: () => Date;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
}
