import { selectJsonValues } from '../../database/jsonRows';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { computeSearchSignature } from '../search/searchSignature';
import type { RecordInput } from './record';

export type SenderReference = Pick<RecordInput, 'organization' | 'externalDocNo'>;

/** A search word holds no line break, so it cannot match across two values. */
function joinSearchValues(values: readonly string[]): string {
  return normalizeSearchText(values.filter((value) => value !== '').join('\n'));
}

/** Equal for two references that differ only in case, accents or spacing. */
export function getSenderReferenceKey({ organization, externalDocNo }: SenderReference): string | null {
  if (externalDocNo.trim() === '') return null;
  return joinSearchValues([organization, externalDocNo].map((value) => value.replace(/\s/g, '')));
}

/** The derived columns of `records`. Every write of a record's fields writes these too. */
export function buildSearchColumns(
  record: RecordInput & { registerNo: string },
  formerNumbers: readonly string[],
) {
  const searchText = joinSearchValues([
    record.title,
    record.registerNo,
    ...formerNumbers,
    record.externalDocNo,
    record.organization,
    record.handler,
    record.signer,
  ]);
  return {
    searchText,
    ...computeSearchSignature(searchText),
    extendedSearchText: joinSearchValues([record.notes, record.archiveLocation]),
    senderReferenceKey: getSenderReferenceKey(record),
  };
}

/** By record id. A record that was never renumbered has no entry. */
export async function listFormerNumbers(
  database: RegisterDatabase,
  recordIds: readonly string[],
): Promise<Map<string, string[]>> {
  const logEntries = await database
    .selectFrom('numberLog')
    .select(['recordId', 'registerNo'])
    .where('recordId', 'in', selectJsonValues(recordIds))
    .where('state', '=', 'renumbered')
    .orderBy('numberKey')
    .execute();
  const numbersByRecordId = new Map<string, string[]>();
  for (const { recordId, registerNo } of logEntries) {
    numbersByRecordId.set(recordId, [...(numbersByRecordId.get(recordId) ?? []), registerNo]);
  }
  return numbersByRecordId;
}
