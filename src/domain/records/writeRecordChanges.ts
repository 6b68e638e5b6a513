import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { loadCategoryCodeLookup } from '../categories/categories';
import { addSuggestions, removeSuggestions } from '../suggestions/suggestionCounts';
import type { RegisterRecord } from './record';
import { appendHistory, type NewHistoryEntry } from './recordHistory';
import { buildSearchColumns, listFormerNumbers } from './searchColumns';

/** In the order of their history entries. */
const CHANGEABLE_FIELDS = [
  'registerNo',
  'title',
  'organization',
  'externalDocNo',
  'documentDate',
  'letterDate',
  'deadline',
  'categoryId',
  'handler',
  'signer',
  'status',
  'archiveLocation',
  'notes',
] as const;

type FieldValues = Partial<Pick<RegisterRecord, (typeof CHANGEABLE_FIELDS)[number]>>;

interface RecordChange {
  record: RegisterRecord;
  /** A field that is undefined keeps its value. */
  values: FieldValues;
}

function compareFields({ record, values }: RecordChange) {
  const fields = CHANGEABLE_FIELDS.filter(
    (field) => values[field] !== undefined && values[field] !== record[field],
  );
  const oldValues: FieldValues = Object.fromEntries(fields.map((field) => [field, record[field]]));
  const newValues: FieldValues = Object.fromEntries(fields.map((field) => [field, values[field]]));
  return { record, fields, oldValues, newValues };
}

type Difference = ReturnType<typeof compareFields>;

async function buildHistoryEntries(
  transaction: RegisterTransaction,
  differences: Difference[],
  occurredAt: string,
): Promise<NewHistoryEntry[]> {
  const getCategoryCode = await loadCategoryCodeLookup(transaction);
  // History names a category by its code, which a reader can use and which never changes.
  const toHistoryValue = (values: FieldValues, field: keyof FieldValues) =>
    field === 'categoryId' && values.categoryId ? getCategoryCode(values.categoryId) : values[field];

  return differences.flatMap(({ record, fields, oldValues, newValues }) =>
    fields.map((field) => ({
      recordId: record.id,
      occurredAt,
      kind: 'field_changed' as const,
      field,
      oldValue: toHistoryValue(oldValues, field) ?? null,
      newValue: toHistoryValue(newValues, field) ?? null,
    })),
  );
}

/**
 * The one path by which a stored record's fields change. It keeps history, timestamps, search columns
 * and suggestions consistent with them. Resolves to the ids of the records that did change.
 */
export async function writeRecordChanges(
  transaction: RegisterTransaction,
  changes: readonly RecordChange[],
  occurredAt: string,
): Promise<string[]> {
  const differences = changes.map(compareFields).filter(({ fields }) => fields.length > 0);
  const changedIds = differences.map(({ record }) => record.id);
  const formerNumbers = await listFormerNumbers(transaction, changedIds);

  for (const { record, newValues } of differences) {
    await transaction
      .updateTable('records')
      .set({
        ...newValues,
        ...buildSearchColumns({ ...record, ...newValues }, formerNumbers.get(record.id) ?? []),
        updatedAt: occurredAt,
        statusChangedAt: newValues.status ? occurredAt : record.statusChangedAt,
      })
      .where('id', '=', record.id)
      .execute();
  }
  await appendHistory(transaction, await buildHistoryEntries(transaction, differences, occurredAt));
  await removeSuggestions(
    transaction,
    differences.map(({ oldValues }) => oldValues),
  );
  await addSuggestions(
    transaction,
    differences.map(({ newValues }) => newValues),
    occurredAt,
  );
  return changedIds;
}
