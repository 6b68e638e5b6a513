import { z } from 'zod';

import type { Translate } from '../../i18n/localization';
import { createRequiredTextSchema } from '../validation/textSchemas';

/** In code points. */
export const CATEGORY_LIMITS = { code: 8, name: 60 } as const;

export function isCategoryCode(text: string): boolean {
  return text.length <= CATEGORY_LIMITS.code && /^[A-Z0-9]+$/.test(text);
}

export function createCategorySchema(t: Translate) {
  return z.object({
    code: z
      .string()
      .trim()
      .normalize('NFKC')
      .toUpperCase()
      .refine(isCategoryCode, t('categories.errors.invalidCode', { limit: CATEGORY_LIMITS.code })),
    name: createRequiredTextSchema(t, CATEGORY_LIMITS.name, t('categories.errors.nameRequired')),
  });
}

export type CategoryInput = z.output<ReturnType<typeof createCategorySchema>>;
