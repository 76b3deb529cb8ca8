const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
// Unified ideographs have no case and no decomposition.
const FOLDABLE_CHARACTER = /[^a-z0-9 \u4e00-\u9fff]/gu;
const DECIMAL_DIGIT = /\p{Nd}/u;
const WHITESPACE = /\s/;
const REPEATED_SPACES = / {2,}/g;
const KATAKANA = /[\u30a1-\u30f6]/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
// Format characters, variation selectors, general diacritics, and Hebrew and Arabic
// vowel points. Japanese, Indic and Thai marks make a different letter, so they stay.
const IGNORED_CHARACTER =
  /[\p{Cf}\ufe00-\ufe0f\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670]/u;

/** Lowercase characters that NFKD does not reduce, listed by their replacement. */
const CHARACTERS_BY_REPLACEMENT = {
  ae: 'æ',
  b: 'ɓ',
  d: 'đðɗɖ',
  e: 'əǝɛ',
  h: 'ħ',
  i: 'ıɨ',
  k: 'ƙĸ',
  l: 'łŀ',
  n: 'ŋɲ',
  o: 'øɔ',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  σ: 'ς',
  '\u064a': '\u0649\u06cc', // Arabic yeh: alef maksura and Farsi yeh.
  '\u0643': '\u06a9', // Arabic kaf: keheh.
  "'": '‘’‚‛′ʹʻʼ´',
  '"': '“”„‟″«»',
  '-': '‐‒–—―−־',
};

const REPLACEMENT_BY_CHARACTER = new Map(
  Object.entries(CHARACTERS_BY_REPLACEMENT).flatMap(
    ([replacement, characters]) =>
      Array.from(characters, (character) => [character, replacement] as const),
  ),
);

// On Android, `normalize` and non-ASCII `toLowerCase` are native calls, so each
// distinct character is folded once.
const foldedCharacterCache = new Map<string, string>();

/** Unicode encodes every set of decimal digits as ten consecutive code points. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

function foldDecomposedCharacter(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  if (IGNORED_CHARACTER.test(character)) return '';
  if (WHITESPACE.test(character)) return ' ';
  if (DECIMAL_DIGIT.test(character)) return String(getDigitValue(codePoint));
  if (KATAKANA.test(character)) {
    return String.fromCodePoint(codePoint - KATAKANA_TO_HIRAGANA_OFFSET);
  }
  return REPLACEMENT_BY_CHARACTER.get(character) ?? character;
}

function foldCharacter(character: string): string {
  let foldedText = foldedCharacterCache.get(character);
  if (foldedText === undefined) {
    const decomposedText =
      REPLACEMENT_BY_CHARACTER.get(character.toLowerCase()) ??
      (character <= '~' ? character : character.normalize('NFKD'));
    foldedText = Array.from(
      decomposedText.toLowerCase(),
      foldDecomposedCharacter,
    ).join('');
    foldedCharacterCache.set(character, foldedText);
  }
  return foldedText;
}

/**
 * Folds case, accents, width, digits and punctuation, independently of the locale.
 * Each code point folds on its own, so `foldText(a + b)` is `foldText(a) + foldText(b)`.
 */
export function foldText(text: string): string {
  return PRINTABLE_ASCII_TEXT.test(text)
    ? text.toLowerCase()
    : text.replace(FOLDABLE_CHARACTER, foldCharacter);
}

/** Returns `text` folded and trimmed, with one space for each run of whitespace. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(REPEATED_SPACES, ' ').trim();
}
