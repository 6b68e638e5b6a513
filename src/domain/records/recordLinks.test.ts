import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { listChangesSinceCreation } from '../../../tests/support/register/registerReads';
import { createTestServices } from '../../../tests/support/testServices';
import { deleteRecord } from './deleteRecord';
import { linkRecords, listLinkedRecords, unlinkRecords } from './recordLinks';
import { voidRecord } from './voidRecord';

async function createLinkedRecords() {
  const services = await createTestServices();
  const incoming = await createIncomingRecord(services);
  const outgoing = await createOutgoingRecord(services);
  const pair = { recordId: incoming.id, otherRecordId: outgoing.id };
  await linkRecords(services, pair);
  return { services, incoming, outgoing, pair };
}

test('a link shows on both records', async () => {
  const { services, incoming, outgoing } = await createLinkedRecords();

  expect(await listLinkedRecords(services.database, incoming.id)).toEqual([outgoing]);
  expect(await listLinkedRecords(services.database, outgoing.id)).toEqual([incoming]);
});

test('a reply is linked to the record that it answers', async () => {
  const services = await createTestServices();
  const incoming = await createIncomingRecord(services);

  const reply = await createOutgoingRecord(services, { replyToRecordId: incoming.id });

  expect(await listLinkedRecords(services.database, incoming.id)).toEqual([reply]);
});

test('linking and unlinking are in the history of both records', async () => {
  const { services, incoming, outgoing, pair } = await createLinkedRecords();

  await unlinkRecords(services, pair);

  expect(await listChangesSinceCreation(services, incoming)).toMatchObject([
    { kind: 'linked', newValue: outgoing.registerNo },
    { kind: 'unlinked', oldValue: outgoing.registerNo },
  ]);
  expect(await listChangesSinceCreation(services, outgoing)).toMatchObject([
    { kind: 'linked', newValue: incoming.registerNo },
    { kind: 'unlinked', oldValue: incoming.registerNo },
  ]);
});

test('linking a linked pair again changes nothing', async () => {
  const { services, incoming, outgoing } = await createLinkedRecords();

  await linkRecords(services, { recordId: outgoing.id, otherRecordId: incoming.id });

  expect(await listChangesSinceCreation(services, incoming)).toHaveLength(1);
});

test('two records of one direction cannot be linked', async () => {
  const { services, incoming } = await createLinkedRecords();
  const otherIncoming = await createIncomingRecord(services);

  const link = linkRecords(services, { recordId: incoming.id, otherRecordId: otherIncoming.id });

  await expect(link).rejects.toThrow('sameDirectionLink');
});

test('a link to a voided record can be removed from the other one', async () => {
  const { services, incoming, outgoing, pair } = await createLinkedRecords();
  await voidRecord(services, { recordId: outgoing.id, reason: 'Never sent' });

  await unlinkRecords(services, pair);

  expect(await listLinkedRecords(services.database, incoming.id)).toEqual([]);
});

test('deleting a record notes the lost link in the history of the other one', async () => {
  const { services, incoming, outgoing } = await createLinkedRecords();

  await deleteRecord(services, outgoing.id);

  expect((await listChangesSinceCreation(services, incoming)).at(-1)).toMatchObject({
    kind: 'unlinked',
    oldValue: outgoing.registerNo,
  });
});
