import type { ScreenState } from '@/test/e2e/states/screen-state';

export const CONTACT_SHEET_STATES: ScreenState[] = [];
