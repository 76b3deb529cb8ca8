import { decodeAsciiEscapes } from '@/lib/text/decode-ascii-escapes';

const INVISIBLE_CHARACTER = /[\p{Cf}\p{Cs}]/gu;
const BRACKETED_ADDRESS = /<([^<>]+)>/;
const MAILTO_LINK = /^mailto:([^?]*)/i;
const LEADING_LABEL = /^[^@:]*:\s*/;
const ENCLOSING_PUNCTUATION = /^["“‘'([](.*)["”’')\]]$/;
const ADDRESS_PART = '[^\\s@,;.:?"“”()<>[\\]]+';
const DOTTED_PARTS = `${ADDRESS_PART}(?:\\.${ADDRESS_PART})*`;
const EMAIL_ADDRESS = new RegExp(
  `^${DOTTED_PARTS}@${ADDRESS_PART}\\.${DOTTED_PARTS}$`,
);

/**
 * Returns the address in `email`, which may be a mailto: link, "Name <address>",
 * "Label: address", or an address in quotes or brackets.
 */
export function extractEmailAddress(email: string): string {
  const visibleText = email.replace(INVISIBLE_CHARACTER, '');
  const text = (BRACKETED_ADDRESS.exec(visibleText)?.[1] ?? visibleText).trim();
  const linkAddress = MAILTO_LINK.exec(text)?.[1];
  if (linkAddress !== undefined) return decodeAsciiEscapes(linkAddress);
  return text.replace(LEADING_LABEL, '').replace(ENCLOSING_PUNCTUATION, '$1');
}

/** Returns whether `email` holds text that is not of the form user@example.com. */
export function isEmailMalformed(email = ''): boolean {
  return email.trim() !== '' && !EMAIL_ADDRESS.test(extractEmailAddress(email));
}
