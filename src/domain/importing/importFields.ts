import type { Translate } from '../../i18n/localization';
import { getFieldLabel } from '../records/fieldLabels';
import type { Direction } from '../records/record';

const SHARED_FIELDS = [
  'status',
  'category',
  'categoryName',
  'archiveLocation',
  'notes',
  'voided',
  'voidReason',
] as const;
const LEADING_FIELDS = ['registerNo', 'documentDate', 'organization', 'title'] as const;

/** What a column can fill, in the order that the user chooses from. */
export const IMPORT_FIELDS = {
  in: [...LEADING_FIELDS, 'externalDocNo', 'letterDate', 'handler', 'deadline', ...SHARED_FIELDS],
  out: [...LEADING_FIELDS, 'signer', ...SHARED_FIELDS],
} as const;

export type ImportField = (typeof IMPORT_FIELDS)[Direction][number];

export const DATE_FIELDS: readonly ImportField[] = ['documentDate', 'letterDate', 'deadline'];

/** A field takes one column. Any number of columns can be appended to the notes, under their labels. */
export type ColumnTarget = ImportField | 'appendToNotes' | 'ignore';

/** By column index. */
export type ColumnTargets = Record<number, ColumnTarget>;

export function getTargetLabel(t: Translate, target: ColumnTarget, direction: Direction): string {
  switch (target) {
    case 'categoryName':
      return t('spreadsheets.columns.categoryName');
    case 'voided':
      return t('common.voided');
    case 'appendToNotes':
    case 'ignore':
      return t(`importing.columns.${target}`);
    default:
      return getFieldLabel(t, target, direction);
  }
}

export function isField(target: ColumnTarget): target is ImportField {
  return target !== 'appendToNotes' && target !== 'ignore';
}

/** The column that filled the field before goes to the notes, so that its values are not dropped. */
export function assignColumn(
  targets: ColumnTargets,
  columnIndex: number,
  target: ColumnTarget,
): ColumnTargets {
  const entries = Object.entries(targets).map(([index, otherTarget]) => {
    const isDisplaced = otherTarget === target && isField(target);
    return [index, isDisplaced ? 'appendToNotes' : otherTarget] as const;
  });
  return { ...Object.fromEntries(entries), [columnIndex]: target };
}
