// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { DeviceLocale } from '../services/system';
import type { MessageKey } from './catalog';
import { englishCatalog } from './en/catalog';
import { spanishCatalog } from './es/catalog';
import { createFormatters, type Formatters } from './formatters';
import { selectLocale, type Language } from './selectLocale';
import { chineseCatalog } from './zh/catalog';

export type { MessageKey };

/** `values.count` selects between the `_one` and `_other` forms of a message. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export const CATALOGS = { en: englishCatalog, es: spanishCatalog, zh: chineseCatalog };

export interface Localization extends Formatters {
  t: Translate;
  language: Language;
  regionCode: string | null;
}

export function createLocalization(deviceLocale: DeviceLocale): Localization {
  const { language, localeTag } = selectLocale(deviceLocale);
  const formatters = createFormatters(localeTag);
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
    // Spanish selects `_many` for whole millions. No catalog has that form, so the second key covers it.
    t: (key, values) =>
      i18n.t([key, `${key}_other`], { count: values?.count as number | undefined, replace: values }),
    language,
    regionCode: deviceLocale.regionCode,
  };
}
