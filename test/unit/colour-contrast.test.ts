import Color from 'color';

import {
  DARK_COLOURS,
  LIGHT_COLOURS,
  MATERIAL_COLOURS,
  PAPER_PALETTES,
} from '@/lib/theme/colours';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

/** Each background token, with the text tokens that are drawn on it. */
const TEXT_TOKENS = {
  background: ['text', 'textMuted', 'primary', 'error', 'warning', 'success'],
  surface: ['text', 'textMuted', 'primary', 'error', 'warning', 'success'],
  selectedBackground: ['text', 'textMuted', 'primary'],
  warningBackground: ['warning', 'text'],
  successBackground: ['success'],
  primary: ['onPrimary'],
  error: ['onError'],
  toast: ['onToast', 'toastAction'],
  whitePaper: ['onPaper', 'onPaperMuted'],
  highlight: ['onPaper'],
  wood: ['onWood', 'onWoodMuted'],
  onWood: ['onPaper'],
};

const OUTLINE_TOKENS = {
  background: ['controlOutline', 'primary'],
  surface: ['controlOutline', 'primary'],
  selectedBackground: ['controlOutline', 'primary'],
};

function getTokenPairs(tokensByBackground: Record<string, string[]>) {
  return Object.entries(tokensByBackground).flatMap(([background, tokens]) =>
    tokens.map((token) => [token, background]),
  );
}

function getContrast(foreground: string, background: string) {
  return Color(foreground).contrast(Color(background));
}

describe.each([
  ['light', LIGHT_COLOURS],
  ['dark', DARK_COLOURS],
])('%s theme', (_, themeColours) => {
  const colours = { ...themeColours, ...MATERIAL_COLOURS };

  it.each(getTokenPairs(TEXT_TOKENS))(
    'gives %s text on %s a contrast of 4.5',
    (token, background) => {
      expect(
        getContrast(colours[token], colours[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(getTokenPairs(OUTLINE_TOKENS))(
    'gives a %s outline on %s a contrast of 3',
    (token, background) => {
      expect(
        getContrast(colours[token], colours[background]),
      ).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
    },
  );
});

describe.each(Object.entries(PAPER_PALETTES))('%s', (_, { top, bottom }) => {
  it.each(['onPaper', 'onPaperMuted'])(
    'gives %s text a contrast of 4.5 at both ends of the gradient',
    (token) => {
      const contrasts = [top, bottom].map((background) =>
        getContrast(MATERIAL_COLOURS[token], background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
