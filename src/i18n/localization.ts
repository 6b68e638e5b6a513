// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { DeviceLocale } from '../services/system';
import type { MessageKey } from './catalog';
import { englishCatalog } from './en/catalog';
import { createFormatters, type Formatters } from './formatters';

export type { MessageKey };

/** `values.count` selects between the `_one` and `_other` forms of a message. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export const CATALOGS = { en: englishCatalog };

type Language = keyof typeof CATALOGS;

export interface Localization extends Formatters {
  t: Translate;
  language: Language;
  regionCode: string | null;
}

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return Object.keys(CATALOGS).includes(languageCode);
}

function selectLanguage(languageTags: string[]): Language {
  return languageTags.map((tag) => tag.replace(/-.*/, '')).find(isSupportedLanguage) ?? 'en';
}

export function createLocalization({ languageTags, regionCode }: DeviceLocale): Localization {
  const language = selectLanguage(languageTags);
  const formatters = createFormatters(languageTags[0] ?? language);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // React and the PDF templates escape for their own output.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', (value: number) => formatters.formatNumber(value));
  return {
    ...formatters,
    t: (key, values) => i18n.t(key, { count: values?.count as number | undefined, replace: values }),
    language,
    regionCode,
  };
}
