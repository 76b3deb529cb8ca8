import { extractEmailAddress } from '@/lib/contacts/email-address';
import { getDialableNumber } from '@/lib/contacts/phone-number';

/** Returns undefined if `phone` has no digit. */
export function getPhoneUrl(
  scheme: 'tel' | 'sms',
  phone = '',
): string | undefined {
  const number = getDialableNumber(phone);
  return number && `${scheme}:${number}`;
}

/**
 * Returns undefined if `email` is empty. The address is percent-encoded, so that it
 * cannot add a recipient, a subject or a body.
 */
export function getMailUrl(email = ''): string | undefined {
  const address = extractEmailAddress(email);
  if (address === '') return undefined;
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
}
