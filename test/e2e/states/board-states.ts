import type { ScreenState } from '@/test/e2e/states/screen-state';

export const BOARD_STATES: ScreenState[] = [];
