import * as fc from 'fast-check';

import { sanitizeText, truncateText } from '@/lib/text/sanitize-text';

const NAME = { maxLength: 80 };

describe('truncateText', () => {
  it.each(['🌻', '👩‍👩‍👧', '🇸🇪', 'e\u0301'])(
    'does not split the grapheme %s',
    (grapheme) => {
      expect(truncateText('a'.repeat(79) + grapheme, 80)).toBe('a'.repeat(79));
    },
  );

  it('keeps text that has exactly maxLength code units', () => {
    expect(truncateText('ab🌻', 4)).toBe('ab🌻');
  });
});

describe('sanitizeText', () => {
  it('trims whitespace and directional marks from pasted text', () => {
    expect(sanitizeText('\u202a Dana Ruiz\u00a0\u202c\n', NAME)).toBe(
      'Dana Ruiz',
    );
  });

  it('replaces line breaks with a space in a single-line field', () => {
    expect(sanitizeText('Dana\r\nRuiz', NAME)).toBe('Dana Ruiz');
  });

  it('normalizes line breaks in a multiline field', () => {
    expect(sanitizeText('a\r\nb\rc', { ...NAME, isMultiline: true })).toBe(
      'a\nb\nc',
    );
  });

  it('removes control characters and lone surrogates', () => {
    expect(sanitizeText('Da\u0000na\ud83c', NAME)).toBe('Dana');
  });

  it('returns an empty string for text without a visible character', () => {
    expect(sanitizeText(' \u200d\u3164 ', NAME)).toBe('');
  });

  it('returns at most three bytes of JSON per allowed code unit', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
        (text) => {
          const json = JSON.stringify(sanitizeText(text, NAME));
          expect(Buffer.byteLength(json) - 2).toBeLessThanOrEqual(
            3 * NAME.maxLength,
          );
        },
      ),
    );
  });
});
