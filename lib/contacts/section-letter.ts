import { foldText } from '@/lib/search/normalize-search-text';

export const NON_LETTER_SECTION = '#';
// "Character", written the same in Simplified Chinese, Traditional Chinese and Japanese.
const IDEOGRAPH_SECTION = '字';

// Thai and Lao write some vowels before the consonant that a name sorts under.
const INITIAL_LETTER = /^[\u0e40-\u0e44\u0ec0-\u0ec4]?(\p{L}[\u0300-\u036f]*)/u;
const LEADING_LETTER = /^\p{L}/u;
const LEADING_IDEOGRAPH = /^\p{Script=Han}/u;
const LEADING_KANA = /^[ぁ-ゖ]/;
const LEADING_LATIN_LETTER = /^[a-z]/;

const FIRST_HANGUL_CONSONANT = 0x1100;
/** Indexed by initial consonant; a doubled consonant shares its single form's section. */
const HANGUL_SECTIONS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';
/** The lowest code point of each row of the syllabary, and the row's section. */
const KANA_ROWS = [
  ['ぁ', 'あ'],
  ['か', 'か'],
  ['さ', 'さ'],
  ['た', 'た'],
  ['な', 'な'],
  ['は', 'は'],
  ['ま', 'ま'],
  ['ゃ', 'や'],
  ['ら', 'ら'],
  ['ゎ', 'わ'],
] as const;

/** Sequences that some locale sorts as one letter, such as Slovak "ch" after "h". */
const MULTIGRAPH =
  /^(?:aa|c[hs]|d[dhzž]|ff|g[jy]|l[jly]|n[gjy]|ph|r[hr]|s[hz]|t[hy]|xh|z[hs])/i;
/** Ezh, which sorts after "z". */
const LETTER_AFTER_Z = 'ʒ';

/** Letters that other letters sort under in some locale, such as Swedish Ü under Y. */
const SECTION_HEADS = Array.from('YÅÄÖÜİĂÂÊÔƠƯ');
/** These languages sort Ä under Æ and Ö under Ø; Swedish and Finnish do the reverse. */
const DANO_NORWEGIAN_LOCALE = /^(?:da|fo|kl|nb|nn|no)\b/;
const DANO_NORWEGIAN_SECTION_HEADS = ['Æ', 'Ø', ...SECTION_HEADS];

function getSyllabarySection(foldedInitial: string): string | undefined {
  if (LEADING_KANA.test(foldedInitial)) {
    return KANA_ROWS.findLast(([rowStart]) => rowStart <= foldedInitial)?.[1];
  }
  return HANGUL_SECTIONS[foldedInitial.charCodeAt(0) - FIRST_HANGUL_CONSONANT];
}

/**
 * Returns a function that maps a name to its section letter. `collator` must have base
 * sensitivity, and is called only for initials that the function has not seen.
 */
export function createSectionResolver(
  collator: Intl.Collator,
  locale: string,
): (name: string) => string {
  const sectionHeads = DANO_NORWEGIAN_LOCALE.test(locale)
    ? DANO_NORWEGIAN_SECTION_HEADS
    : SECTION_HEADS;
  const sectionByPrefix = new Map<string, string>();

  function findSectionHead(letter: string): string | undefined {
    return sectionHeads.find((head) => collator.compare(letter, head) === 0);
  }

  function resolveInitial(initial: string): string {
    const foldedInitial = foldText(initial);
    const baseLetter = LEADING_LETTER.exec(foldedInitial)?.[0];
    if (baseLetter === undefined) return NON_LETTER_SECTION;
    if (LEADING_IDEOGRAPH.test(baseLetter)) return IDEOGRAPH_SECTION;
    const syllabarySection = getSyllabarySection(baseLetter);
    if (syllabarySection !== undefined) return syllabarySection;
    if (collator.compare(initial, foldedInitial.toUpperCase()) === 0) {
      return baseLetter.toUpperCase();
    }
    const head = LEADING_LATIN_LETTER.test(baseLetter)
      ? findSectionHead(initial)
      : undefined;
    return head ?? initial.normalize('NFC').toUpperCase();
  }

  function resolveMultigraph(letters: string): string {
    const initial = letters.charAt(0);
    const sortsAsOneLetter =
      collator.compare(letters.toLowerCase(), initial + LETTER_AFTER_Z) > 0;
    if (!sortsAsOneLetter) return resolveInitial(initial);
    const title = initial.toUpperCase() + letters.slice(1).toLowerCase();
    return findSectionHead(title) ?? title;
  }

  return (name) => {
    const multigraph = MULTIGRAPH.exec(name)?.[0];
    const prefix = multigraph ?? INITIAL_LETTER.exec(name)?.[1];
    if (prefix === undefined) return NON_LETTER_SECTION;
    let section = sectionByPrefix.get(prefix);
    if (section === undefined) {
      section = multigraph ? resolveMultigraph(prefix) : resolveInitial(prefix);
      sectionByPrefix.set(prefix, section);
    }
    return section;
  };
}
