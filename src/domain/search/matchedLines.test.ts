import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { listAllPages } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import type { RecordInput } from '../records/record';
import { listMatchedLines } from './matchedLines';

async function listLinesOf(fields: Partial<RecordInput>, words: string[], { isExtended = false } = {}) {
  const services = await createTestServices();
  await createIncomingRecord(services, fields);
  const records = await listAllPages(services, {});
  return records.flatMap((record) => listMatchedLines(record, { words, isExtended }));
}

test('adds no line for a word that the row already shows', async () => {
  expect(await listLinesOf({ title: 'Rivera lease', handler: 'J. Rivera' }, ['rivera'])).toEqual([]);
});

test('adds a line for each word that only a hidden field contains', async () => {
  const lines = await listLinesOf({ externalDocNo: 'WB-4471', handler: 'J. Rivera' }, ['rivera', '4471']);

  expect(lines).toEqual([
    { field: 'externalDocNo', text: 'WB-4471' },
    { field: 'handler', text: 'J. Rivera' },
  ]);
});

test('takes only the matching line from the notes', async () => {
  const lines = await listLinesOf({ notes: 'Called twice.\nBudget approved.\nFiled.' }, ['budget'], {
    isExtended: true,
  });

  expect(lines).toEqual([{ field: 'notes', text: 'Budget approved.' }]);
});
