import { getLocales } from 'expo-localization';

const FALLBACK_LOCALE = 'en';

/** Without a preferred language, iOS reports an identifier such as `de_DE@calendar=iso8601`. */
function convertToLanguageTag(identifier: string): string {
  return identifier.replace(/@.*/, '').replaceAll('_', '-');
}

function isAcceptedByIntl(languageTag: string): boolean {
  try {
    new Intl.Collator(languageTag);
    return true;
  } catch {
    return false;
  }
}

/** Returns the user's first preferred BCP 47 language tag that `Intl` accepts. */
export function getDeviceLocale(): string {
  const languageTags = getLocales().map((locale) =>
    convertToLanguageTag(locale.languageTag),
  );
  return languageTags.find(isAcceptedByIntl) ?? FALLBACK_LOCALE;
}
