import { getCardCentre, type Point, type Size } from '@/lib/board/geometry';
import { centreViewport, type Viewport } from '@/lib/board/viewport';
import type { Settings } from '@/lib/settings/settings-schema';
import type { Application } from '@/lib/state/application';
import { commitChanges } from '@/lib/state/commit';
import { selectViewport } from '@/lib/state/selectors';

export function convertViewportToSettings({
  scale,
  offsetX,
  offsetY,
}: Viewport): Partial<Settings> {
  return { boardScale: scale, boardOffsetX: offsetX, boardOffsetY: offsetY };
}

/**
 * Stores `viewport`. The Board animates to it if it is not already there.
 * Ignores a non-finite value, which would invalidate the stored settings.
 */
export function setViewport(app: Application, viewport: Viewport): void {
  const settings = convertViewportToSettings(viewport);
  if (Object.values(settings).every(Number.isFinite))
    commitChanges(app, { settings });
}

export function setViewportSize(app: Application, viewportSize: Size): void {
  app.state.setState({ viewportSize });
}

export function centreViewportOnCard(app: Application, card: Point): void {
  const state = app.state.getState();
  setViewport(
    app,
    centreViewport(
      getCardCentre(card),
      selectViewport(state).scale,
      state.viewportSize,
    ),
  );
}

/** Moves the viewport to the contact's card and has the Board pulse it. */
export function focusCard(app: Application, contactId: string): void {
  const contact = app.state.getState().contacts.get(contactId);
  if (!contact?.pinned) return;
  centreViewportOnCard(app, contact);
  app.state.setState({ pulsedContactId: contactId });
}

export function clearCardPulse(app: Application): void {
  app.state.setState({ pulsedContactId: undefined });
}
