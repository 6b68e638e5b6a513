import type { MessageKey, Translate } from '../../i18n/localization';
import type { Category } from '../categories/categories';
import { getFieldLabel } from '../records/fieldLabels';
import type { Direction, RegisterRecord } from '../records/record';
import type { OutputColumn } from './writeSpreadsheet';

interface ExportColumn extends OutputColumn {
  /** Set for a field that only one direction has. */
  onlyDirection?: Direction;
  getValue: (record: RegisterRecord) => string | null | undefined;
}

type PlainField =
  | 'title'
  | 'externalDocNo'
  | 'letterDate'
  | 'handler'
  | 'deadline'
  | 'signer'
  | 'archiveLocation'
  | 'notes'
  | 'voidReason';

function describePlainField(t: Translate, field: PlainField): Pick<ExportColumn, 'header' | 'getValue'> {
  return { header: t(`common.fields.${field}`), getValue: (record) => record[field] };
}

/** A catalogue lookup for each cell would take longer than the rest of the export. */
function createCachedTranslator(t: Translate) {
  const textByKey = new Map<MessageKey, string>();
  return (key: MessageKey) => {
    const text = textByKey.get(key) ?? t(key);
    textByKey.set(key, text);
    return text;
  };
}

/** An undefined `direction` gives one table for both, with a column that tells them apart. */
export function listExportColumns(
  t: Translate,
  { direction, categories }: { direction: Direction | undefined; categories: Category[] },
): ExportColumn[] {
  const categoryById = new Map(categories.map((category) => [category.id, category]));
  const translate = createCachedTranslator(t);

  function describeField(
    field: 'registerNo' | 'documentDate' | 'organization',
  ): Pick<ExportColumn, 'header' | 'getValue'> {
    const header = direction ? getFieldLabel(t, field, direction) : t(`spreadsheets.columns.${field}`);
    return { header, getValue: (record) => record[field] };
  }

  const columns: ExportColumn[] = [
    { ...describeField('registerNo'), width: 22 },
    { ...describeField('documentDate'), width: 12, isDate: true },
    { ...describeField('organization'), width: 32 },
    { ...describePlainField(t, 'title'), width: 52 },
    { ...describePlainField(t, 'externalDocNo'), width: 18, onlyDirection: 'in' },
    { ...describePlainField(t, 'letterDate'), width: 12, onlyDirection: 'in', isDate: true },
    { ...describePlainField(t, 'handler'), width: 20, onlyDirection: 'in' },
    { ...describePlainField(t, 'deadline'), width: 12, onlyDirection: 'in', isDate: true },
    { ...describePlainField(t, 'signer'), width: 20, onlyDirection: 'out' },
    {
      header: t('common.fields.category'),
      width: 10,
      getValue: ({ categoryId }) => categoryById.get(categoryId)?.code,
    },
    {
      header: t('spreadsheets.columns.categoryName'),
      width: 20,
      getValue: ({ categoryId }) => categoryById.get(categoryId)?.name,
    },
    {
      header: t('common.fields.status'),
      width: 14,
      getValue: ({ status }) => translate(`common.statuses.${status}`),
    },
    { ...describePlainField(t, 'archiveLocation'), width: 24 },
    { ...describePlainField(t, 'notes'), width: 48 },
    {
      header: t('common.voided'),
      width: 10,
      getValue: ({ voidReason }) => (voidReason === null ? '' : translate('spreadsheets.yes')),
    },
    { ...describePlainField(t, 'voidReason'), width: 32 },
  ];
  if (direction) return columns.filter(({ onlyDirection = direction }) => onlyDirection === direction);

  const directionColumn: ExportColumn = {
    header: t('spreadsheets.columns.direction'),
    width: 12,
    getValue: (record) => translate(`common.directions.${record.direction}`),
  };
  return [directionColumn, ...columns];
}
