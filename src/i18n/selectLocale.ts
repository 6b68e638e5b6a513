import type { DeviceLocale } from '../services/system';

const LANGUAGES = ['en', 'es', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];

interface SelectedLocale {
  language: Language;
  /** Formats dates and numbers. It is always in `language`, so that month names match the text. */
  localeTag: string;
}

/** Android can omit the script, and then the region implies it. */
function isTraditionalChinese(languageTag: string): boolean {
  return /^zh-(Hant|TW|HK|MO)\b/.test(languageTag);
}

/**
 * Selects the first device language that has a catalog. The Chinese catalog is Simplified, so it serves
 * Traditional Chinese only when no other device language has one.
 */
export function selectLocale({ languageTags, regionCode }: DeviceLocale): SelectedLocale {
  const rankedTags = [
    ...languageTags.filter((tag) => !isTraditionalChinese(tag)),
    ...languageTags.filter(isTraditionalChinese),
  ];
  for (const localeTag of rankedTags) {
    const language = LANGUAGES.find((languageCode) => languageCode === localeTag.split('-')[0]);
    if (language) return { language, localeTag };
  }
  return { language: 'en', localeTag: regionCode ? `en-${regionCode}` : 'en' };
}
