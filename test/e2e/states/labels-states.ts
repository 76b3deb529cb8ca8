import type { ScreenState } from '@/test/e2e/states/screen-state';

export const LABELS_STATES: ScreenState[] = [];
