import type { Translate } from '../../i18n/localization';
import type { Category } from '../categories/categories';
import { ALL_CATEGORIES, type Sequence } from './sequences';

/** "GEN · General". A typed number can contain a code that no category has. */
export function describeSequenceCategory(
  t: Translate,
  { sequenceCategoryCode: code }: Sequence,
  categories: readonly Category[],
): string {
  if (code === ALL_CATEGORIES) return t('categories.all');
  const category = categories.find((candidate) => candidate.code === code);
  return category ? t('categories.label', { code, name: category.name }) : code;
}
