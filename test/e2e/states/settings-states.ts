import type { ScreenState } from '@/test/e2e/states/screen-state';

export const SETTINGS_STATES: ScreenState[] = [];
