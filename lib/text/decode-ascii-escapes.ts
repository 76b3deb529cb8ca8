const PERCENT_ENCODED_ASCII = /%[2-7][\da-f]/gi;

/** Decodes the percent-encoded ASCII of a pasted link. Unlike a full decode, it cannot throw. */
export function decodeAsciiEscapes(text: string): string {
  return text.replace(PERCENT_ENCODED_ASCII, decodeURIComponent);
}
