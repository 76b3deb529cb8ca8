import { isEmailMalformed } from '@/lib/contacts/email-address';

describe('isEmailMalformed', () => {
  it.each([
    '',
    ' ',
    'dana@example.com',
    ' dana@example.com ',
    "dana.o'ruiz+work@mail.example.com",
    'оксана@example.com',
    'Dana Ruiz <dana@example.com>',
    'MAILTO:dana@example.com',
    '\u202adana@example.com\u202c',
  ])('accepts %j', (email) => {
    expect(isEmailMalformed(email)).toBe(false);
  });

  it.each([
    'dana',
    'dana@example',
    '@example.com',
    'dana@example.',
    'dana@example..com',
    'dana@example,com',
    'dana@example.com?subject=Hi',
    'dana@example.com)',
    'dana ruiz@example.com',
    'dana@example.com, omar@example.com',
  ])('reports %j', (email) => {
    expect(isEmailMalformed(email)).toBe(true);
  });
});
