import type { Localization } from '../../i18n/localization';
import type { Category } from '../categories/categories';
import { formatDateRange } from '../exports/exportTitle';
import { DIRECTIONS, type RegisterRecord } from '../records/record';
import type { RecordFilter } from '../records/recordFilter';
import { isVoided } from '../records/statusRules';
import {
  createFieldFormatter,
  getFieldLabel,
  getVoidRemark,
  listFieldNames,
  type FieldName,
} from './recordFields';
import type { Fact } from './report';
import type { TableSection } from './table';

export interface Ledger {
  filter: RecordFilter;
  /** Oldest first. */
  records: RegisterRecord[];
  categories: Category[];
}

const COLUMN_STYLES: Record<FieldName, ({ weight: number } | { maxWidth: number }) & { isBold?: true }> = {
  registerNo: { maxWidth: 112, isBold: true },
  documentDate: { maxWidth: 64 },
  organization: { weight: 5 },
  externalDocNo: { maxWidth: 64 },
  letterDate: { maxWidth: 64 },
  title: { weight: 7 },
  category: { maxWidth: 66 },
  handler: { maxWidth: 56 },
  signer: { maxWidth: 80 },
  deadline: { maxWidth: 64 },
  status: { maxWidth: 56 },
  archiveLocation: { maxWidth: 56 },
  notes: { weight: 6 },
};

export function listLedgerFacts(localization: Localization, { filter, records, categories }: Ledger): Fact[] {
  const { t, formatNumber } = localization;
  const category = categories.find(({ id }) => id === filter.categoryId);
  const statusNames = filter.statuses?.map((status) => t(`common.statuses.${status}`));
  const counts = { recordCount: records.length, voidedCount: records.filter(isVoided).length };
  return [
    {
      label: t('pdf.ledger.period'),
      value: filter.dateRange
        ? formatDateRange(localization, filter.dateRange)
        : t('exporting.presets.allDates'),
    },
    {
      label: t('exporting.statuses'),
      value: statusNames?.join(t('exporting.listSeparator')) ?? t('common.all'),
    },
    { label: t('common.fields.category'), value: category?.name ?? t('common.all') },
    {
      label: t('pdf.ledger.records'),
      value:
        counts.voidedCount > 0 ? t('pdf.ledger.recordsWithVoided', counts) : formatNumber(records.length),
    },
  ];
}

/** One section for each direction that has records. */
export function listLedgerSections(
  localization: Localization,
  { records, categories }: Ledger,
): TableSection[] {
  const { t } = localization;
  const formatField = createFieldFormatter(localization, categories);
  const sections = DIRECTIONS.map((direction) => {
    const fieldNames = listFieldNames(direction);
    return {
      heading: t(`common.directions.${direction}`),
      columns: fieldNames.map((name) => ({
        label: getFieldLabel(t, name, direction),
        ...COLUMN_STYLES[name],
      })),
      rows: records
        .filter((record) => record.direction === direction)
        .map((record) => ({
          cells: fieldNames.map((name) => formatField(record, name)),
          isStruckThrough: isVoided(record),
          remark: getVoidRemark(t, record),
        })),
    };
  });
  return sections.filter((section) => section.rows.length > 0);
}
