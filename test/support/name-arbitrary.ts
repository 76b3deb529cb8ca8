import * as fc from 'fast-check';

const NAME_FRAGMENTS = [
  ..."aAcChHiIoOyzZ İıÖöØÅÄÆæßŁĽéÜÞ'’-1٣#ΆάΣςЁЙокأاש张伟김까カがｶक🌻\u0301\u200e",
  'Ch',
  'Aa',
];

/** Names that mix scripts and often share an initial, and arbitrary Unicode text. */
export const nameArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...NAME_FRAGMENTS), minLength: 1 }),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);

export const localeArbitrary = fc.constantFrom(
  ...'en de sv da sk tr zh ko ja el ru ar'.split(' '),
);
