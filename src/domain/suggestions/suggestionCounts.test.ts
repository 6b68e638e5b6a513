import fc from 'fast-check';

import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { changeRecordsInBulk } from '../records/bulkChanges';
import { deleteRecord } from '../records/deleteRecord';
import { updateRecord } from '../records/updateRecord';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('create', 'edit', 'fileAll', 'delete'),
  archiveLocation: fc.constantFrom('', 'Box 1', 'box 1', 'Caja Ñ'),
  recordIndex: fc.nat(),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(services: TestServices, { kind, archiveLocation, recordIndex }: Operation) {
  const records = await services.database
    .selectFrom('records')
    .select('id')
    .orderBy('registrationOrder')
    .execute();
  const recordIds = records.map(({ id }) => id);
  const recordId = recordIds[recordIndex % recordIds.length];
  if (kind === 'create' || !recordId) return createIncomingRecord(services, { archiveLocation });
  if (kind === 'edit') return updateRecord(services, { recordId, input: { archiveLocation } });
  if (kind === 'fileAll') return changeRecordsInBulk(services, { recordIds, archiveLocation });
  return deleteRecord(services, recordId);
}

test('the counts equal the records’ values after any sequence of changes', async () => {
  const property = fc.asyncProperty(fc.array(operationArbitrary, { minLength: 12 }), async (operations) => {
    const services = await createTestServices();
    for (const operation of operations) await applyOperation(services, operation);

    const storedCounts = await services.database
      .selectFrom('suggestions')
      .select(['value', 'recordCount'])
      .where('field', '=', 'archiveLocation')
      .orderBy('value')
      .execute();
    const expectedCounts = await services.database
      .selectFrom('records')
      .select((builder) => ['archiveLocation as value', builder.fn.countAll().as('recordCount')])
      .where('archiveLocation', '!=', '')
      .groupBy('archiveLocation')
      .orderBy('archiveLocation')
      .execute();
    expect(storedCounts).toEqual(expectedCounts);
  });

  await fc.assert(property, { seed: 7, numRuns: 8 });
});
