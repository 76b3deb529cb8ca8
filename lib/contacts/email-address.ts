const INVISIBLE_CHARACTER = /[\p{Cf}\p{Cs}]/gu;
const BRACKETED_ADDRESS = /<([^<>]+)>/;
const MAILTO_SCHEME = /^mailto:/i;
const EMAIL_ADDRESS = /^[^\s@,;]+@[^\s@,;.]+(?:\.[^\s@,;.]+)+$/;

/** Returns the address in `email`, which may be "Name <address>" or a mailto: link. */
export function extractEmailAddress(email: string): string {
  const visibleText = email.replace(INVISIBLE_CHARACTER, '');
  const address = BRACKETED_ADDRESS.exec(visibleText)?.[1] ?? visibleText;
  return address.trim().replace(MAILTO_SCHEME, '');
}

/** Returns whether `email` holds text that is not of the form user@example.com. */
export function isEmailMalformed(email = ''): boolean {
  const address = extractEmailAddress(email);
  return address !== '' && !EMAIL_ADDRESS.test(address);
}
