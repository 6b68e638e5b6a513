import type { Localization } from '../../i18n/localization';
import type { Category } from '../categories/categories';
import { describeStatuses, formatDateRange } from '../exports/describeFilter';
import { getFieldLabel } from '../records/fieldLabels';
import { DIRECTIONS, type RegisterRecord } from '../records/record';
import type { RecordFilter } from '../records/recordFilter';
import { isVoided } from '../records/statusRules';
import { createFieldFormatter, getVoidRemark, listFieldNames, type FieldName } from './recordFields';
import type { Fact } from './report';
import type { TableRow, TableSection } from './table';

export interface Ledger {
  filter: RecordFilter;
  /** Oldest first. */
  records: RegisterRecord[];
  categories: Category[];
}

/** Longer notes would take many lines in their narrow column, so they are printed across the table. */
const MAX_COLUMN_NOTES_LENGTH = 30;

/** Fits 2026年12月28日 on one line. */
const DATE_COLUMN_STYLE = { maxWidth: 70 };

const COLUMN_STYLES: Record<FieldName, ({ weight: number } | { maxWidth: number }) & { isBold?: true }> = {
  registerNo: { maxWidth: 112, isBold: true },
  documentDate: DATE_COLUMN_STYLE,
  organization: { weight: 3 },
  externalDocNo: { maxWidth: 60 },
  letterDate: DATE_COLUMN_STYLE,
  title: { weight: 5 },
  category: { maxWidth: 62 },
  handler: { maxWidth: 54 },
  signer: { maxWidth: 80 },
  deadline: DATE_COLUMN_STYLE,
  status: { maxWidth: 56 },
  archiveLocation: { maxWidth: 54 },
  notes: { maxWidth: 58 },
};

export function listLedgerFacts(localization: Localization, { filter, records, categories }: Ledger): Fact[] {
  const { t, formatNumber } = localization;
  const category = categories.find(({ id }) => id === filter.categoryId);
  const counts = { recordCount: records.length, voidedCount: records.filter(isVoided).length };
  return [
    {
      label: t('pdf.ledger.period'),
      value: filter.dateRange
        ? formatDateRange(localization, filter.dateRange)
        : t('exporting.presets.allDates'),
    },
    { label: t('exporting.statuses'), value: describeStatuses(localization, filter.statuses) },
    { label: t('common.fields.category'), value: category?.name ?? t('common.all.categories') },
    {
      label: t('pdf.ledger.records'),
      value:
        counts.voidedCount > 0 ? t('pdf.ledger.recordsWithVoided', counts) : formatNumber(records.length),
    },
  ];
}

/** One section for each direction that has records. */
export function listLedgerSections(localization: Localization, ledger: Ledger): TableSection[] {
  const { t } = localization;
  const formatField = createFieldFormatter(localization, ledger.categories);

  function createRecordRow(record: RegisterRecord): TableRow {
    const { notes } = record;
    const hasLongNotes = notes.length > MAX_COLUMN_NOTES_LENGTH || notes.includes('\n');
    return {
      cells: listFieldNames(record.direction).map((name) =>
        name === 'notes' && hasLongNotes ? t('pdf.ledger.seeBelow') : formatField(record, name),
      ),
      isStruckThrough: isVoided(record),
      remark: getVoidRemark(t, record),
      longText: hasLongNotes ? notes : undefined,
    };
  }

  const sections = DIRECTIONS.map((direction) => ({
    heading: t(`common.directions.${direction}`),
    columns: listFieldNames(direction).map((name) => ({
      label: getFieldLabel(t, name, direction),
      ...COLUMN_STYLES[name],
    })),
    rows: ledger.records.filter((record) => record.direction === direction).map(createRecordRow),
  }));
  return sections.filter((section) => section.rows.length > 0);
}
