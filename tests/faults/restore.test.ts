import { commitRestore } from '../../src/domain/restore/commitRestore';
import { listReplacedData } from '../../src/domain/restore/replacedData';
import { stageReplacedData } from '../../src/domain/restore/stageReplacedData';
import { createIncomingRecord } from '../support/recordBuilders';
import { createBackupBytes, restoreBackupBytes, seedSmallRegister } from '../support/register/backupFixtures';
import { restartTestServices } from '../support/testServices';
import { expectAtomicUnderFaults, FAULT_MODES, type FaultScenario } from './faultScenario';

// A restore has several hundred operations, and each one costs a restore and a restart.
jest.setTimeout(600_000);

const restoreScenario: FaultScenario = async (template) => {
  await seedSmallRegister(template);
  const bytes = await createBackupBytes(template);
  await createIncomingRecord(template, { title: 'After the backup' });
  return (services) => restoreBackupBytes(services, bytes);
};

const undoScenario: FaultScenario = async (template) => {
  const restoreBackup = await restoreScenario(template);
  await restoreBackup(template);
  await createIncomingRecord(await restartTestServices(template), { title: 'After the restore' });
  const [replacedData] = await listReplacedData(template);
  return async (services) => {
    await stageReplacedData(services, replacedData);
    await commitRestore(services);
  };
};

describe.each(FAULT_MODES)('when $name', (mode) => {
  test('restoring is all or nothing', () => expectAtomicUnderFaults(restoreScenario, mode));

  test('undoing a restore is all or nothing', () => expectAtomicUnderFaults(undoScenario, mode));
});
