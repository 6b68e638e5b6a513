import fc from 'fast-check';

import { importFile } from '../../../tests/support/importRuns';
import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { createBackupBytes, restoreBackupBytes } from '../../../tests/support/register/backupFixtures';
import { listAllPages } from '../../../tests/support/register/registerReads';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { changeRecordsInBulk } from '../records/bulkChanges';
import { deleteRecord } from '../records/deleteRecord';
import type { Direction } from '../records/record';
import type { RecordSearch } from '../records/recordFilter';
import { updateRecord } from '../records/updateRecord';
import { normalizeSearchText } from './normalizeSearchText';
import { parseSearchWords } from './searchQuery';

const WORDS = [
  'Water',
  'Stormwater',
  'École',
  'Straße',
  'Quyết',
  'Договор',
  '年度预算',
  'ＡＢＣ',
  '50%',
  'a_b',
  'x*?[y]',
  "O'Neil",
];
const QUERIES = [
  ...WORDS,
  'ecole',
  'SS',
  'ВОР',
  '预算',
  'abc',
  'water ecole',
  'x*',
  '0001',
  'gen-0002',
  'out- water',
];

const text = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 })
  .map((words) => words.join(' '));

const operations = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'createIncoming',
      'createOutgoing',
      'edit',
      'renumber',
      'file',
      'delete',
      'import',
      'backUp',
      'restore',
    ),
    recordIndex: fc.nat(),
    fields: fc.record({
      title: text,
      organization: text,
      externalDocNo: text,
      handler: text,
      signer: text,
      notes: text,
    }),
  }),
  { minLength: 12, maxLength: 20 },
);

type Operation = typeof operations extends fc.Arbitrary<(infer Item)[]> ? Item : never;

/** What the test remembers on its own, so that the naive filter reads nothing derived by the app. */
interface Model {
  services: TestServices;
  formerNumbers: [recordId: string, registerNo: string][];
  backup?: Pick<Model, 'formerNumbers'> & { bytes: Uint8Array };
}

function readRecords({ database }: TestServices) {
  return database
    .selectFrom('records')
    .selectAll()
    .orderBy('documentDate', 'desc')
    .orderBy('registrationOrder', 'desc')
    .execute();
}

async function changeOneRecord(model: Model, { kind, recordIndex, fields }: Operation) {
  const { services } = model;
  const records = await readRecords(services);
  const record = records[recordIndex % records.length];
  if (!record) return;
  const recordId = record.id;
  if (kind === 'edit') await updateRecord(services, { recordId, input: fields });
  if (kind === 'file')
    await changeRecordsInBulk(services, { recordIds: [recordId], archiveLocation: fields.title });
  if (kind === 'delete') await deleteRecord(services, recordId);
  if (kind === 'renumber') {
    await updateRecord(services, { recordId, input: {}, numberChange: { kind: 'renumber' } });
    model.formerNumbers = [...model.formerNumbers, [recordId, record.registerNo]];
  }
}

async function applyOperation(model: Model, operation: Operation) {
  const { services, formerNumbers, backup } = model;
  const { kind, fields } = operation;
  if (kind === 'createIncoming') await createIncomingRecord(services, fields);
  else if (kind === 'createOutgoing') await createOutgoingRecord(services, fields);
  else if (kind === 'import') {
    const row = ['2026-01-15', fields.organization, fields.title, fields.handler, fields.notes].join(',');
    await importFile(services, buildTextFile(['Received,From,Subject,Handler,Notes', row]));
  } else if (kind === 'backUp') model.backup = { formerNumbers, bytes: await createBackupBytes(services) };
  else if (kind === 'restore' && backup) {
    await restoreBackupBytes(services, backup.bytes);
    model.services = await restartTestServices(services);
    model.formerNumbers = backup.formerNumbers;
  } else await changeOneRecord(model, operation);
}

async function searchNaively(
  { services, formerNumbers }: Model,
  direction: Direction | undefined,
  search: RecordSearch,
) {
  return (await readRecords(services)).filter((record) => {
    const { title, registerNo, externalDocNo, organization, handler, signer } = record;
    const values = [
      ...[title, registerNo, externalDocNo, organization, handler, signer],
      ...formerNumbers.filter(([recordId]) => recordId === record.id).map(([, formerNumber]) => formerNumber),
      ...(search.isExtended ? [record.notes, record.archiveLocation] : []),
    ].map(normalizeSearchText);
    const isInScope = direction === undefined || record.direction === direction;
    return isInScope && search.words.every((word) => values.some((value) => value.includes(word)));
  });
}

test('search returns what a naive filter returns, after edits, deletes, imports and restores', async () => {
  const scope = fc.constantFrom<Direction | undefined>(undefined, 'in', 'out');
  const property = fc.asyncProperty(operations, scope, async (operationList, direction) => {
    const model: Model = { services: await createTestServices(), formerNumbers: [] };
    for (const operation of operationList) await applyOperation(model, operation);

    for (const search of QUERIES.flatMap((query) =>
      [false, true].map((isExtended) => ({ words: parseSearchWords(query), isExtended })),
    )) {
      const foundRecords = await listAllPages(model.services, { direction, search }, 3);
      const expectedRecords = await searchNaively(model, direction, search);
      expect({ search, ids: foundRecords.map(({ id }) => id) }).toEqual({
        search,
        ids: expectedRecords.map(({ id }) => id),
      });
    }
  });

  await fc.assert(property, { seed: 8, numRuns: 20, endOnFailure: true });
});
