/**
 * On a phone, a touch belongs to the view that it began on. A browser instead sends
 * mouse events to whatever is under the finger at release, such as the menu that a
 * long press on a card has just opened. This suppresses them for the Board's canvas.
 */
export function suppressCanvasMouseEvents(): void {
  window.addEventListener(
    'touchend',
    (event) => {
      const isOnCanvas =
        event.target instanceof Element &&
        event.target.closest('[data-testid="board-canvas"]');
      if (isOnCanvas && event.cancelable) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
