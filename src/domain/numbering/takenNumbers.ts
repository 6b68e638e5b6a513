import { selectJsonValues } from '../../database/jsonRows';
import type { NumberLogTable } from '../../database/schema/numbering';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { DomainError } from '../errors/domainError';
import { DIRECTIONS, type Direction } from '../records/record';
import { getNumberKey } from './numberKey';
import type { Sequence } from './sequences';

interface TakenNumber extends Pick<
  NumberLogTable,
  'numberKey' | 'registerNo' | 'state' | 'recordId' | 'replacementNo'
> {
  /** These two are null when the record no longer exists. */
  title: string | null;
  documentDate: string | null;
}

/** The log entries of those `registerNos` that were ever assigned, by number key. */
export async function findTakenNumbers(
  database: RegisterDatabase,
  direction: Direction,
  registerNos: readonly string[],
): Promise<Map<string, TakenNumber>> {
  const takenNumbers = await database
    .selectFrom('numberLog')
    .leftJoin('records', 'records.id', 'numberLog.recordId')
    .select([
      'numberKey',
      'numberLog.registerNo',
      'state',
      'recordId',
      'replacementNo',
      'title',
      'documentDate',
    ])
    .where('numberLog.direction', '=', direction)
    .where('numberKey', 'in', selectJsonValues(registerNos.map(getNumberKey)))
    .execute();
  return new Map(takenNumbers.map((takenNumber) => [takenNumber.numberKey, takenNumber]));
}

export async function findTakenNumber(
  database: RegisterDatabase,
  direction: Direction,
  registerNo: string,
): Promise<TakenNumber | null> {
  const [takenNumber = null] = (await findTakenNumbers(database, direction, [registerNo])).values();
  return takenNumber;
}

/** The log entry of a number that no record has any more. Without `direction`, both are searched. */
export async function findRetiredNumber(
  database: RegisterDatabase,
  { registerNo, direction }: { registerNo: string; direction?: Direction },
): Promise<TakenNumber | null> {
  for (const searchedDirection of direction ? [direction] : DIRECTIONS) {
    const takenNumber = await findTakenNumber(database, searchedDirection, registerNo);
    if (takenNumber && takenNumber.state !== 'assigned') return takenNumber;
  }
  return null;
}

/** A logged number with this serial. Two numbers can share a serial and differ in padding or month. */
export async function findNumberBySerial(
  database: RegisterDatabase,
  sequence: Sequence,
  serial: number,
): Promise<string | null> {
  const entry = await database
    .selectFrom('numberLog')
    .select('registerNo')
    .where((builder) => builder.and({ ...sequence, serial }))
    .limit(1)
    .executeTakeFirst();
  return entry?.registerNo ?? null;
}

export function createTakenNumberError({
  state,
  registerNo,
  title,
  replacementNo,
}: TakenNumber): DomainError {
  return new DomainError(`numbering.errors.taken.${state}`, {
    registerNo,
    title: title ?? registerNo,
    replacementNo: replacementNo ?? '',
  });
}

export function isTakenNumberError(error: unknown): error is DomainError {
  return error instanceof DomainError && error.code.startsWith('numbering.errors.taken.');
}
