import { createContext, use } from 'react';

import type { Localization } from './localization';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization was called outside LocalizationContext');
  return localization;
}
