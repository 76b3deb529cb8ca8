import { getLocales } from 'expo-localization';

import { getDeviceLocale } from '@/lib/device/native-locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['takes the first preferred language', ['sv-SE', 'en-GB'], 'sv-SE'],
  ['keeps a script subtag', ['zh-Hans-CN'], 'zh-Hans-CN'],
  ['keeps an Android extension', ['en-US-u-mu-celsius'], 'en-US-u-mu-celsius'],
  ['converts an iOS locale identifier', ['de_DE@calendar=iso8601'], 'de-DE'],
  ['skips a tag that Intl rejects', ['x-private', 'fr-FR'], 'fr-FR'],
  ['falls back to English when no tag is valid', [''], 'en'],
])('%s', (_name, languageTags, expectedLocale) => {
  (getLocales as jest.Mock).mockReturnValue(
    languageTags.map((languageTag) => ({ languageTag })),
  );

  expect(getDeviceLocale()).toBe(expectedLocale);
});
