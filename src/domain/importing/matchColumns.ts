import { hasValue } from '../spreadsheets/sheet';
import type { Direction } from '../records/record';
import type { HeaderMeaning } from './headerWordings';
import { DATE_FIELDS, type ColumnTarget, type ColumnTargets, type ImportField } from './importFields';
import type { ImportTable } from './importTable';
import { containsWrittenDates, matchesMostValues, type TableColumn } from './tableColumns';
import { listWords } from './wordings';

type FieldMeanings = [ImportField, HeaderMeaning[]][];

const SHARED_FIELD_MEANINGS: FieldMeanings = [
  ['title', ['title', 'description']],
  ['notes', ['notes']],
  ['status', ['status']],
  ['archiveLocation', ['archiveLocation']],
  ['category', ['category']],
  ['categoryName', ['categoryName']],
  ['voided', ['voided']],
  ['voidReason', ['voidReason']],
];

/**
 * The fields are matched in this order, each to the unassigned column whose meaning it lists first.
 * A field's second entry applies only when its first matches no column.
 */
const FIELD_MEANINGS: Record<Direction, FieldMeanings> = {
  in: [
    ['registerNo', ['incomingNumber', 'ownNumber', 'plainNumber', 'reference']],
    ['externalDocNo', ['senderNumber', 'documentNumber', 'outgoingNumber', 'reference']],
    ['documentDate', ['receivedDate', 'registrationDate', 'date']],
    ['documentDate', ['letterDate', 'issueDate']],
    ['letterDate', ['letterDate', 'issueDate']],
    ['deadline', ['deadline']],
    ['organization', ['sender', 'organization']],
    ['handler', ['handler', 'department']],
    ...SHARED_FIELD_MEANINGS,
  ],
  out: [
    ['registerNo', ['outgoingNumber', 'ownNumber', 'documentNumber', 'reference', 'plainNumber']],
    ['documentDate', ['issueDate', 'date', 'letterDate', 'registrationDate']],
    ['organization', ['recipient', 'organization']],
    ['signer', ['signer']],
    ...SHARED_FIELD_MEANINGS,
  ],
};

/** True for a column that counts the rows, beside another that holds the register number. */
function isRowIndex({ headerMatch, sampleValues }: TableColumn): boolean {
  if (headerMatch?.meaning !== 'rowIndex' && headerMatch?.meaning !== 'plainNumber') return false;
  const isNextIndex = (value: string) =>
    Number(value) === sampleValues.indexOf(value) + Number(sampleValues[0]);
  return headerMatch.meaning === 'rowIndex'
    ? matchesMostValues(sampleValues, (value) => Number.isInteger(Number(value)))
    : matchesMostValues(sampleValues, isNextIndex);
}

/** Below 1, because a letter to several recipients repeats its number. */
const MIN_DISTINCT_NUMBER_FRACTION = 0.8;

function hasDistinctValues({ rows }: ImportTable, { index }: TableColumn): boolean {
  const values = rows.map(({ cells }) => cells[index] ?? '').filter(hasValue);
  return values.length > 0 && new Set(values).size >= values.length * MIN_DISTINCT_NUMBER_FRACTION;
}

/** True for "No." in "No., Folio", unless the folios repeat, as the pages of a logbook do. */
function isIndexBeforeNumber(table: ImportTable, column: TableColumn): boolean {
  const nextColumn = table.columns[table.columns.indexOf(column) + 1];
  const isNumberNext = nextColumn?.headerMatch?.meaning === 'plainNumber';
  return isNumberNext && isRowIndex(column) && hasDistinctValues(table, nextColumn);
}

function findColumn(
  table: ImportTable,
  unassignedColumns: TableColumn[],
  [field, meanings]: FieldMeanings[number],
) {
  const candidates = meanings.flatMap((meaning) =>
    unassignedColumns.filter(({ headerMatch }) => headerMatch?.meaning === meaning),
  );
  const hasExpectedValueType = (column: TableColumn) =>
    containsWrittenDates(table, column) === DATE_FIELDS.includes(field);
  const exactCandidate = candidates.find(
    (column) => column.headerMatch?.isExact && !isIndexBeforeNumber(table, column),
  );
  return exactCandidate ?? candidates.find(hasExpectedValueType);
}

/** Offices name their numbers freely, as in "FOI ref" or "Ticket ID", and put them in the first column. */
function isLeadingNumberColumn(table: ImportTable, column: TableColumn): boolean {
  const namesNumber = listWords(column.label).some((word) => ['number', 'ref', 'id'].includes(word));
  const isLeading = column === table.columns.find((candidate) => !isRowIndex(candidate));
  return namesNumber && isLeading && !column.headerMatch?.isExact;
}

function chooseTargetOfUnassignedColumn(table: ImportTable, column: TableColumn): ColumnTarget {
  const isWithoutContent =
    column.sampleValues.length === 0 ||
    column === table.directionColumn ||
    column.headerMatch?.meaning === 'importProblem' ||
    isRowIndex(column);
  return isWithoutContent ? 'ignore' : 'appendToNotes';
}

export function matchColumns(table: ImportTable, direction: Direction): ColumnTargets {
  const targets: ColumnTargets = {};
  const listUnassignedColumns = () => table.columns.filter(({ index }) => !targets[index]);

  function assignField(field: ImportField, column: TableColumn | undefined) {
    if (column && !Object.values(targets).includes(field)) targets[column.index] = field;
  }

  for (const [field, meanings] of FIELD_MEANINGS[direction]) {
    assignField(field, findColumn(table, listUnassignedColumns(), [field, meanings]));
  }
  assignField(
    'documentDate',
    listUnassignedColumns().find((column) => containsWrittenDates(table, column)),
  );
  assignField(
    'registerNo',
    listUnassignedColumns().find((column) => isLeadingNumberColumn(table, column)),
  );
  for (const column of listUnassignedColumns())
    targets[column.index] = chooseTargetOfUnassignedColumn(table, column);
  return targets;
}
