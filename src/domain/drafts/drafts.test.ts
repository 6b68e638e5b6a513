import { Settings } from 'luxon';

import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { addTestPhoto } from '../../../tests/support/register/photoFixtures';
import { registerCleanup } from '../../../tests/support/testCleanup';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listAttachments } from '../attachments/attachmentReads';
import { changeRecordStatus } from '../records/changeRecordStatus';
import { deleteRecord } from '../records/deleteRecord';
import { listRecordHistory } from '../records/recordHistory';
import { commitDraft } from './commitDraft';
import { findDraft, saveDraft, type Draft } from './drafts';
import type { RecordFormValues } from './formValues';
import { startDraft, type FormRequest } from './startDraft';

const NEW_INCOMING = { mode: 'create', direction: 'in' } as const;
const REQUIRED_VALUES = { title: 'Lease', organization: 'Harbour Estates' };

async function fillDraft(
  services: TestServices,
  request: FormRequest,
  values: Partial<RecordFormValues> = {},
) {
  const draft = (await startDraft(services, request)) as Draft;
  return { ...draft, values: { ...draft.values, ...values } };
}

test('a new record is dated in the device’s time zone, not in UTC', async () => {
  Settings.defaultZone = 'UTC+7';
  registerCleanup(() => void (Settings.defaultZone = 'system'));
  const services = await createTestServices({ now: '2025-12-31T18:00:00Z' });

  const record = await commitDraft(services, await fillDraft(services, NEW_INCOMING, REQUIRED_VALUES));

  expect(record).toMatchObject({ documentDate: '2026-01-01', registerNo: 'IN-2026-GEN-0001' });
});

test('a photo of the draft is in the history of its record', async () => {
  const services = await createTestServices();
  await addTestPhoto(services, null);

  const record = await commitDraft(services, await fillDraft(services, NEW_INCOMING, REQUIRED_VALUES));

  expect(await listRecordHistory(services.database, record.id)).toMatchObject([
    { kind: 'created' },
    { kind: 'photo_added' },
  ]);
});

test('a refused save keeps the stored draft and its photos', async () => {
  const services = await createTestServices();
  const { registerNo } = await createIncomingRecord(services);
  const draft = await fillDraft(services, NEW_INCOMING, { ...REQUIRED_VALUES, manualNumber: registerNo });
  await saveDraft(services, draft);
  await addTestPhoto(services, null);

  await expect(commitDraft(services, draft)).rejects.toThrow('taken');

  expect(await findDraft(services.database)).toEqual(draft);
  expect(await listAttachments(services.database, null)).toHaveLength(1);
});

test('an edit keeps a change that was made to another field while the form was open', async () => {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services);
  const draft = await fillDraft(services, { mode: 'edit', recordId }, { title: 'Rent' });
  await changeRecordStatus(services, { recordId, status: 'completed' });

  expect(await commitDraft(services, draft)).toMatchObject({ title: 'Rent', status: 'completed' });
});

test('a reply is saved although its incoming record was deleted while the form was open', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services);
  const draft = await fillDraft(services, { mode: 'reply', incomingRecordId: id });
  await deleteRecord(services, id);

  expect(await commitDraft(services, draft)).toMatchObject({ registerNo: 'OUT-2026-GEN-0001' });
});

test('a reply takes the title unchanged when the prefix would exceed the limit', async () => {
  const services = await createTestServices();
  const { id, title } = await createIncomingRecord(services, { title: 'a'.repeat(200) });

  const draft = await fillDraft(services, { mode: 'reply', incomingRecordId: id });

  expect(draft.values.title).toBe(title);
});
