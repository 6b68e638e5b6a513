import fc from 'fast-check';
import { sql } from 'kysely';

import { createCategory, listCategories } from '../../../src/domain/categories/categories';
import { createNumberFormatter } from '../../../src/domain/numbering/formatNumber';
import type { EntryLine } from '../../../src/domain/numbering/log/logLines';
import { listNextNumbers, setNextSerial } from '../../../src/domain/numbering/nextNumbers';
import { isTakenNumberError } from '../../../src/domain/numbering/takenNumbers';
import { deleteRecord } from '../../../src/domain/records/deleteRecord';
import type { Direction, RegisterRecord } from '../../../src/domain/records/record';
import { updateRecord, type NumberChange } from '../../../src/domain/records/updateRecord';
import { voidRecord } from '../../../src/domain/records/voidRecord';
import { createIncomingRecord } from '../recordBuilders';
import { createTestServices, type TestServices } from '../testServices';
import { buildFormat, saveFormat } from './numberingSetup';

/** The last three collide across sequences: `A` + `11` equals `A1` + `1`, and `26` + `1` equals `261`. */
const FORMATS = [
  { pattern: '{YEAR}-{CAT}-{SERIAL}', serialPadding: 4, hasDirectionPrefix: true },
  { pattern: '{SERIAL}/{YEAR}/QĐ-UBND', serialPadding: 1, hasDirectionPrefix: false },
  { pattern: '{SERIAL}/{CAT}/{MONTH_ROMAN}/{YEAR}', serialPadding: 3, hasDirectionPrefix: false },
  { pattern: '国办发〔{YEAR}〕{SERIAL}号', serialPadding: 1, hasDirectionPrefix: false },
  { pattern: '{SERIAL}/{YEAR}', serialPadding: 7, hasDirectionPrefix: false },
  { pattern: '{CAT}{SERIAL}', serialPadding: 1, hasDirectionPrefix: false },
  { pattern: '{YY}{SERIAL}', serialPadding: 1, hasDirectionPrefix: false },
  { pattern: '{SERIAL}', serialPadding: 1, hasDirectionPrefix: false },
];

/** Small ranges and one prevailing direction make collisions frequent. */
const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['create', 'create', 'create', 'override', 'override', 'renumber', 'overrideExisting'] as const),
    ...(['delete', 'void', 'changeFormat', 'setNextSerial'] as const),
  ),
  direction: fc.constantFrom<Direction>('in', 'in', 'in', 'out'),
  documentDate: fc.constantFrom('2026-03-02', '2026-04-01', '2025-12-31'),
  categoryCode: fc.constantFrom('GEN', 'A', 'A1'),
  format: fc.constantFrom(...FORMATS),
  sharesSequence: fc.boolean(),
  serial: fc.constantFrom(1, 2, 3, 11),
  isLowerCase: fc.boolean(),
  targetIndex: fc.nat(),
});

export const numberingOperations = fc.array(operationArbitrary, {
  minLength: 30,
  maxLength: 60,
  size: 'max',
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the test knows of a number, independently of the number log. */
export interface AssignedNumber extends Pick<EntryLine, 'kind' | 'registerNo' | 'replacementNo'> {
  recordId: string;
  direction: Direction;
}

interface Run {
  services: TestServices;
  assignedNumbers: AssignedNumber[];
}

function buildOverride({ format, direction, documentDate, categoryCode, serial, isLowerCase }: Operation) {
  const registerNo = createNumberFormatter(buildFormat({ ...format, direction }))({
    documentDate,
    categoryCode,
    serial,
  });
  return isLowerCase ? registerNo.toLowerCase() : registerNo;
}

function addAssignedNumber({ assignedNumbers }: Run, { id, direction, registerNo }: RegisterRecord) {
  assignedNumbers.push({ recordId: id, direction, registerNo, kind: 'inUse', replacementNo: null });
}

/** Swallows the refusal of an override that was assigned before. Any other error fails the test. */
async function attemptOverride(run: Run, registerNo: string, save: () => Promise<void>) {
  try {
    await save();
  } catch (error) {
    const wasAssigned = run.assignedNumbers.some(
      (number) => number.registerNo.toLowerCase() === registerNo.toLowerCase(),
    );
    if (!isTakenNumberError(error) || !wasAssigned) throw error;
  }
}

async function applyOperation(run: Run, operation: Operation) {
  const { services, assignedNumbers } = run;
  const { direction, documentDate, targetIndex } = operation;
  const categories = await listCategories(services.database);
  const categoryId = categories.find(({ code }) => code === operation.categoryCode)?.id;
  const numbersInUse = assignedNumbers.filter(({ kind }) => kind === 'inUse');
  const target = numbersInUse[targetIndex % numbersInUse.length];
  const override = buildOverride(operation);

  async function addRecord(manualNumber?: string) {
    addAssignedNumber(
      run,
      await createIncomingRecord(services, { direction, documentDate, categoryId, manualNumber }),
    );
  }

  async function changeNumber(numberChange: NumberChange) {
    if (!target) return;
    const input = { documentDate, categoryId };
    const record = await updateRecord(services, { recordId: target.recordId, input, numberChange });
    if (numberChange.kind === 'manual' && record.registerNo === target.registerNo) return;
    Object.assign(target, { kind: 'renumbered', replacementNo: record.registerNo });
    addAssignedNumber(run, record);
  }

  switch (operation.kind) {
    case 'create':
      return addRecord();
    case 'override':
      return attemptOverride(run, override, () => addRecord(override));
    case 'renumber':
      return changeNumber({ kind: 'renumber' });
    case 'overrideExisting':
      return attemptOverride(run, override, () => changeNumber({ kind: 'manual', registerNo: override }));
    case 'delete':
      if (!target) return;
      target.kind = 'deleted';
      return deleteRecord(services, target.recordId);
    case 'void':
      if (!target) return;
      target.kind = 'voided';
      return voidRecord(services, { recordId: target.recordId, reason: 'Entered twice' });
    case 'changeFormat':
      return saveFormat(services, {
        ...operation.format,
        direction,
        sharesSequence: operation.sharesSequence,
      });
    case 'setNextSerial': {
      const nextNumbers = await listNextNumbers(services.database, '2026-03-18');
      const { sequence } = nextNumbers[targetIndex % nextNumbers.length]!;
      return setNextSerial(services, { sequence, nextSerial: operation.serial });
    }
  }
}

/** Applies `operations` to a new register, through the real use cases. */
export async function runNumberingOperations(operations: Operation[]): Promise<Run> {
  const run: Run = { services: await createTestServices(), assignedNumbers: [] };
  // Durability is not under test, and waiting for the disk would dominate the duration.
  await sql`pragma synchronous = off`.execute(run.services.database);
  await createCategory(run.services, { code: 'A', name: 'Archive' });
  await createCategory(run.services, { code: 'A1', name: 'Archive annex' });
  for (const operation of operations) await applyOperation(run, operation);
  return run;
}
