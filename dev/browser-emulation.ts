const PHONE_WIDTH = 430;

function addStyleSheet(css: string): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: css }),
  );
}

/** Centres the app at a phone's width in a wider window. */
function emulatePhoneWidth(): void {
  // A transform, because React Native Web's `measure` would include a margin.
  addStyleSheet(`
    body { background: #2b190d; }
    #root { max-width: ${PHONE_WIDTH}px; overflow: hidden; }
    @media (min-width: ${PHONE_WIDTH + 1}px) {
      #root { transform: translateX(calc(50vw - 50%)); }
    }`);
  // `useWindowDimensions` reads this property.
  Object.defineProperty(window.visualViewport, 'width', {
    get: () => Math.min(document.documentElement.clientWidth, PHONE_WIDTH),
  });
}

/** A phone draws no focus outline, and draws an input above its earlier siblings. */
function emulateInputStyles(): void {
  addStyleSheet(`
    input:not([type='date']), textarea { outline: none; }
    textarea { position: relative; }`);
}

/** Makes a textarea grow with its text, report its scroll position and honour "next". */
function emulateMultilineInputs(): void {
  addStyleSheet('textarea { field-sizing: content; }');

  document.addEventListener(
    'scroll',
    (event) => {
      if (!(event.target instanceof HTMLTextAreaElement)) return;
      const { scrollLeft: x, scrollTop: y } = event.target;
      Object.assign(event, { contentOffset: { x, y } });
    },
    { capture: true },
  );

  document.addEventListener(
    'keydown',
    (event) => {
      const { key, target, isComposing } = event;
      if (
        key !== 'Enter' ||
        isComposing ||
        !(target instanceof HTMLTextAreaElement)
      )
        return;
      if (target.enterKeyHint !== 'next') return;
      event.preventDefault();
      const inputs = Array.from(
        document.querySelectorAll<HTMLElement>('input, textarea'),
      );
      inputs[inputs.indexOf(target) + 1]?.focus();
    },
    { capture: true },
  );
}

/**
 * Keeps the layout of a screen below a sheet. Under `display: none`, a virtualized list
 * measures each row as 0 points high, and so renders all of them.
 */
function emulateCoveredScreenLayout(): void {
  addStyleSheet(`[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`);
}

/**
 * On a phone, a touch belongs to the view that it began on. A browser instead sends
 * mouse events to whatever is under the finger at release, such as the menu that a
 * long press on a card has just opened. This suppresses them for the Board's canvas.
 */
function suppressCanvasMouseEvents(): void {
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

/** Removes the differences from a phone that would otherwise show in the preview. */
export function emulatePhone(): void {
  emulatePhoneWidth();
  emulateInputStyles();
  emulateMultilineInputs();
  emulateCoveredScreenLayout();
  suppressCanvasMouseEvents();
}
