import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';
import { findDuplicateRecord, type DuplicateQuery } from './findDuplicateRecord';
import { updateRecord } from './updateRecord';
import { voidRecord } from './voidRecord';

const REFERENCE = { organization: 'École Normale', externalDocNo: 'EN/26 14' };

async function createRegisteredLetter() {
  const services = await createTestServices();
  const record = await createIncomingRecord(services, REFERENCE);
  const findDuplicate = (overrides: Partial<DuplicateQuery> = {}) =>
    findDuplicateRecord(services.database, { ...REFERENCE, excludedRecordId: null, ...overrides });
  return { services, record, findDuplicate };
}

test('ignores case, accents and spacing', async () => {
  const { record, findDuplicate } = await createRegisteredLetter();

  expect(await findDuplicate({ organization: ' ecole  normale', externalDocNo: 'en/2614' })).toEqual(record);
});

test('does not match the same number from another sender', async () => {
  const { findDuplicate } = await createRegisteredLetter();

  expect(await findDuplicate({ organization: 'Water Board' })).toBeNull();
});

test('does not match letters without a sender’s number', async () => {
  const { services, findDuplicate } = await createRegisteredLetter();
  await createIncomingRecord(services, { ...REFERENCE, externalDocNo: '' });

  expect(await findDuplicate({ externalDocNo: '' })).toBeNull();
});

test('does not match the record being edited', async () => {
  const { record, findDuplicate } = await createRegisteredLetter();

  expect(await findDuplicate({ excludedRecordId: record.id })).toBeNull();
});

test('does not match a voided record', async () => {
  const { services, record, findDuplicate } = await createRegisteredLetter();
  await voidRecord(services, { recordId: record.id, reason: 'Wrong date' });

  expect(await findDuplicate()).toBeNull();
});

test('follows an edit of the sender’s number', async () => {
  const { services, record, findDuplicate } = await createRegisteredLetter();
  await updateRecord(services, { recordId: record.id, input: { externalDocNo: 'EN/26 15' } });

  expect(await findDuplicate({ externalDocNo: 'EN/26 15' })).toMatchObject({ id: record.id });
});
