import type { AppearancePreference } from '@/lib/settings/settings-schema';
import type { Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';

export function setAppearance(
  app: Application,
  appearance: AppearancePreference,
): void {
  commitChanges(app, { settings: { appearance } });
}

export function setBoardLocked(app: Application, isBoardLocked: boolean): void {
  commitChanges(app, { settings: { isBoardLocked } });
}
