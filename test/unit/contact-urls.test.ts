import * as fc from 'fast-check';

import { getMailUrl, getPhoneUrl } from '@/lib/contacts/contact-urls';

describe('getPhoneUrl', () => {
  it('joins the scheme and the dialable number', () => {
    expect(getPhoneUrl('sms', '+1 (202) 555-0143')).toBe('sms:+12025550143');
  });

  it.each([undefined, '', 'ask Dana'])('returns undefined for %j', (phone) => {
    expect(getPhoneUrl('tel', phone)).toBeUndefined();
  });
});

describe('getMailUrl', () => {
  it.each([
    'dana@example.com',
    ' dana@example.com ',
    'Dana Ruiz <dana@example.com>',
    'mailto:dana@example.com',
    'mailto:dana%40example.com?subject=Hi',
    '"dana@example.com"',
    '(dana@example.com)',
    'Email: dana@example.com',
    'dana@\u200bexample.com',
  ])('extracts the address from %j', (email) => {
    expect(getMailUrl(email)).toBe('mailto:dana@example.com');
  });

  it.each([undefined, '', ' '])('returns undefined for %j', (email) => {
    expect(getMailUrl(email)).toBeUndefined();
  });

  it('encodes text that would add a recipient or a subject', () => {
    expect(getMailUrl('a@example.com,b@example.com?subject=Hi')).toBe(
      'mailto:a@example.com%2Cb%40example.com%3Fsubject%3DHi',
    );
  });

  it('contains no URL delimiter for any text', () => {
    fc.assert(
      fc.property(fc.string(), fc.string({ unit: 'binary' }), (left, right) => {
        expect(getMailUrl(`${left}a${right}\ud83c`) ?? '').not.toMatch(
          /[?&#,;\s]/,
        );
      }),
    );
  });
});
