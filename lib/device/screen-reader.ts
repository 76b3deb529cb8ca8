import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Speaks `message` after whatever is being spoken. */
  announce(message: string): void;
  moveFocus(view: HostInstance): void;
}
