import { cpSync } from 'node:fs';

import { createTemporaryPath } from '../../dev/standIns/disk';
import { cleanUpFiles } from '../../src/domain/cleanup/cleanUpFiles';
import { checkData } from '../../src/domain/integrity/checkData';
import { REGISTERS_DIRECTORY } from '../../src/domain/register/registerDirectories';
import { ANY_AGE } from '../support/register/backupFixtures';
import { listTemporaryFileNames } from '../support/register/photoFixtures';
import { hashFiles, readAllTables } from '../support/register/registerReads';
import {
  createTestAppServices,
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../support/testServices';
import { installFaultInjector, type FaultPlan } from './faultInjection';

type Action = (services: TestServices) => Promise<unknown>;

/** Seeds a register, and returns the action to run on copies of it. */
export type FaultScenario = (services: TestServices) => Promise<Action>;

export const FAULT_MODES = [
  { name: 'one operation fails', isPersistent: false },
  { name: 'an operation and all later ones fail', isPersistent: true },
];

/** Ids and the printed bytes are fixed, so that every run that completes reaches the same state. */
function copyDevice(template: TestServices) {
  const appServices = createTestAppServices();
  cpSync(template.disk.rootDirectory, appServices.disk.rootDirectory, { recursive: true });
  let idCount = 0;
  appServices.cryptography.createId = () => `id-${(idCount += 1)}`;
  appServices.printer.printToFile = async () => {
    const path = createTemporaryPath('pdf');
    await appServices.files.writeBytes(path, new TextEncoder().encode('%PDF-1.4'));
    return path;
  };
  return appServices;
}

async function readState(services: TestServices) {
  const { backupState, ...tables } = await readAllTables(services);
  return {
    tables,
    // A trigger takes this value from the system clock.
    backupState: { ...(backupState?.[0] as object), firstChangeAt: null },
    photos: await hashFiles(services, 'photos'),
    exports: await hashFiles(services, 'exports'),
    registerNames: await services.files.listNames(REGISTERS_DIRECTORY),
    temporaryNames: await listTemporaryFileNames(services),
    findings: await checkData(services, ANY_AGE),
  };
}

/** Runs `action` on a copy of `template`, then restarts as the app does and reads the state. */
async function runOnCopy(template: TestServices, action: Action, plan: FaultPlan | null) {
  const appServices = copyDevice(template);
  const runWithFault = installFaultInjector(appServices);
  const services = await restartTestServices(appServices);
  const outcome = await runWithFault(plan, () => action(services));
  const restartedServices = await restartTestServices(appServices);
  await cleanUpFiles(restartedServices, ANY_AGE);
  const state = await readState(restartedServices);
  appServices.sqlite.closeAllConnections();
  return { ...outcome, state };
}

/**
 * Fails each operation of the scenario in turn. After a restart, Check data must be clean, and the
 * data must be the state after the action if it reported success, and otherwise the state before.
 */
export async function expectAtomicUnderFaults(
  scenario: FaultScenario,
  { isPersistent }: Pick<FaultPlan, 'isPersistent'>,
) {
  const template = await createTestServices();
  const action = await scenario(template);
  const before = await runOnCopy(template, async () => undefined, null);
  const after = await runOnCopy(template, action, null);
  expect(after).toMatchObject({ hasSucceeded: true, state: { findings: [], temporaryNames: [] } });
  expect(before.state.findings).toEqual([]);
  expect(after.state).not.toEqual(before.state);

  let failureCount = 0;
  for (const [operationIndex, operationName] of after.operationNames.entries()) {
    const { hasSucceeded, state } = await runOnCopy(template, action, { operationIndex, isPersistent });
    const fault = `${operationName} at index ${operationIndex}`;
    expect({ fault, state }).toEqual({ fault, state: hasSucceeded ? after.state : before.state });
    if (!hasSucceeded) failureCount += 1;
  }
  expect(failureCount).toBeGreaterThan(0);
}
