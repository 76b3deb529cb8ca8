import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from '@/test/e2e/support/app-driver';
import type { TouchDriver } from '@/test/e2e/support/touch-driver';

interface StateFixtures {
  page: Page;
  app: AppDriver;
  touch: TouchDriver;
}

/** One state of a screen. Each is captured as a screenshot and checked with axe. */
export interface ScreenState extends LaunchOptions {
  /** The screenshot's file name, without its extension. */
  name: string;
  /** Performs the interactions that produce the state. */
  prepare?: (fixtures: StateFixtures) => Promise<unknown>;
  /** Time for animations to end after `prepare`. */
  settleTimeMs?: number;
}

export async function enterState(state: ScreenState, fixtures: StateFixtures) {
  await fixtures.app.launch(state);
  await state.prepare?.(fixtures);
  await fixtures.page.waitForTimeout(state.settleTimeMs ?? 600);
}
