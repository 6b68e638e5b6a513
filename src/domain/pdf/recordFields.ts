import type { Localization, Translate } from '../../i18n/localization';
import type { Category } from '../categories/categories';
import type { Direction, RegisterRecord } from '../records/record';

const FIELD_NAMES = {
  in: [
    'registerNo',
    'documentDate',
    'organization',
    'externalDocNo',
    'letterDate',
    'title',
    'category',
    'handler',
    'deadline',
    'status',
    'archiveLocation',
    'notes',
  ],
  out: [
    'registerNo',
    'documentDate',
    'organization',
    'title',
    'category',
    'signer',
    'status',
    'archiveLocation',
    'notes',
  ],
} as const;

export type FieldName = (typeof FIELD_NAMES)[Direction][number];

/** Every field that a record of `direction` has, in printed order. */
export function listFieldNames(direction: Direction): readonly FieldName[] {
  return FIELD_NAMES[direction];
}

export function createFieldFormatter({ t, formatDate }: Localization, categories: Category[]) {
  const categoryNames = new Map(categories.map((category) => [category.id, category.name]));
  // Translated once, because a lookup for each of 2,000 rows is slow without a JIT compiler.
  const statusNames = {
    pending: t('common.statuses.pending'),
    in_progress: t('common.statuses.in_progress'),
    completed: t('common.statuses.completed'),
    archived: t('common.statuses.archived'),
  };

  return function formatField(record: RegisterRecord, name: FieldName): string {
    switch (name) {
      case 'documentDate':
      case 'letterDate':
      case 'deadline':
        return record[name] ? formatDate(record[name]) : '';
      case 'category':
        return categoryNames.get(record.categoryId) ?? '';
      case 'status':
        return statusNames[record.status];
      default:
        return record[name];
    }
  };
}

export function getVoidRemark(t: Translate, { voidReason }: RegisterRecord): string | undefined {
  return voidReason === null ? undefined : t('pdf.voidRemark', { reason: voidReason });
}
