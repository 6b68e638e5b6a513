import { writeSync } from 'node:fs';

import { createNodeServices } from '../../dev/standIns/nodeServices';
import { closeDatabase } from '../../src/database/openDatabase';
import { createBackup } from '../../src/domain/backup/createBackup';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { openRegister } from '../../src/domain/register/openRegister';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { commitRestore } from '../../src/domain/restore/commitRestore';
import { discardReplacedData, listReplacedData } from '../../src/domain/restore/replacedData';
import { stageBackup } from '../../src/domain/restore/stageBackup';
import { createIncomingRecord } from '../support/recordBuilders';
import { addTestPhoto } from '../support/register/photoFixtures';
import type { OperationEffect, OperationName, WriterEvent } from './writerEvents';

/** Synchronous, so that the line is in the pipe before the next operation starts. */
function printEvent(event: WriterEvent) {
  writeSync(process.stdout.fd, `${JSON.stringify(event)}\n`);
}

async function runOperation<Result>(
  name: OperationName,
  operation: () => Promise<Result>,
  getEffect: (result: Result) => OperationEffect = () => ({}),
) {
  printEvent({ type: 'started', name });
  const startMs = performance.now();
  const result = await operation();
  printEvent({ type: 'confirmed', name, durationMs: performance.now() - startMs, effect: getEffect(result) });
  return result;
}

function saveRecord(services: RegisterServices) {
  return runOperation(
    'save',
    () => createIncomingRecord(services),
    ({ id, registerNo }) => ({ addedId: id, registerNo }),
  );
}

async function runCycle(services: RegisterServices) {
  await runOperation('discard', async () => {
    for (const replacedData of await listReplacedData(services))
      await discardReplacedData(services, replacedData);
  });
  const keptRecord = await saveRecord(services);
  await runOperation(
    'addPhoto',
    () => addTestPhoto(services, keptRecord.id),
    ({ id }) => ({ addedId: id }),
  );
  const deletedRecord = await saveRecord(services);
  await runOperation(
    'delete',
    () => deleteRecord(services, deletedRecord.id),
    () => ({ removedId: deletedRecord.id }),
  );
  const backupFile = await runOperation('backup', () => createBackup(services));
  // The restore removes this record, and its number must stay taken.
  await saveRecord(services);
  await runOperation('stageRestore', () => stageBackup(services, backupFile));
  await runOperation('commitRestore', () => commitRestore(services));
}

/** Writes until it is killed. */
async function runWriter(rootDirectory: string) {
  const appServices = createNodeServices({ rootDirectory });
  for (;;) {
    const { services } = await openRegister(appServices);
    await runCycle(services);
    await closeDatabase(services.database);
  }
}

const [rootDirectory] = process.argv.slice(2);
if (!rootDirectory) throw new Error('Usage: runWriter.ts ROOT_DIRECTORY');
void runWriter(rootDirectory);
