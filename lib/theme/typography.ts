import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android ignores `fontWeight` for a font
// that is loaded at run time.
const INTERFACE_REGULAR = 'Poppins-Regular';
const INTERFACE_MEDIUM = 'Poppins-Medium';
const INTERFACE_SEMIBOLD = 'Poppins-SemiBold';
const HANDWRITING_MEDIUM = 'ShantellSans-Medium';
const HANDWRITING_SEMIBOLD = 'ShantellSans-SemiBold';

export type FontFamily =
  | typeof INTERFACE_REGULAR
  | typeof INTERFACE_MEDIUM
  | typeof INTERFACE_SEMIBOLD
  | typeof HANDWRITING_MEDIUM
  | typeof HANDWRITING_SEMIBOLD;

/** Largest system font scale for content. */
export const MAX_FONT_SCALE = 2;
/** Largest system font scale for titles and for text in a box of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
) {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    includeFontPadding: false,
  } satisfies TextStyle;
}

/** A handwriting line below 1.33 em clips the accents of capitals on iOS. */
export const TEXT_STYLES = {
  // Titles, and everything that the user wrote.
  sheetName: createTextStyle(HANDWRITING_SEMIBOLD, 33, 44),
  screenTitle: createTextStyle(HANDWRITING_SEMIBOLD, 29, 40),
  heading: createTextStyle(HANDWRITING_SEMIBOLD, 23, 31),
  cardName: createTextStyle(HANDWRITING_SEMIBOLD, 20, 27),
  rowName: createTextStyle(HANDWRITING_SEMIBOLD, 18, 25),
  field: createTextStyle(HANDWRITING_MEDIUM, 17, 24),
  detail: createTextStyle(HANDWRITING_MEDIUM, 14, 20),
  tape: createTextStyle(HANDWRITING_SEMIBOLD, 14, 20),
  // The app's own words.
  body: createTextStyle(INTERFACE_REGULAR, 15, 23),
  bodyMedium: createTextStyle(INTERFACE_MEDIUM, 15, 23),
  bodyStrong: createTextStyle(INTERFACE_SEMIBOLD, 15, 23),
  caption: createTextStyle(INTERFACE_REGULAR, 13, 19),
  captionMedium: createTextStyle(INTERFACE_MEDIUM, 13, 19),
  small: createTextStyle(INTERFACE_MEDIUM, 12, 17),
  smallStrong: createTextStyle(INTERFACE_SEMIBOLD, 12, 17),
};

export type TextVariant = keyof typeof TEXT_STYLES;
