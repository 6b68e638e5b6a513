import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeServices, type NodeServicesOptions } from '../../dev/standIns/nodeServices';
import { openRegister } from '../../src/domain/register/openRegister';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { createExpoDriverEngine } from './expoDriverEngine';
import { registerCleanup } from './testCleanup';

type TestServicesOptions = Omit<NodeServicesOptions, 'rootDirectory'>;

export type TestAppServices = ReturnType<typeof createTestAppServices>;

export type TestServices = TestAppServices & Pick<RegisterServices, 'database' | 'registerDirectory'>;

/** A device with empty storage and no register open. Its directory is deleted after the test. */
export function createTestAppServices(options: TestServicesOptions = {}) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'register-test-'));
  const nodeServices = createNodeServices({ ...options, rootDirectory });
  const sqlite = createExpoDriverEngine(nodeServices.disk);
  registerCleanup(() => {
    sqlite.closeAllConnections();
    rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 5 });
  });
  return { ...nodeServices, sqlite };
}

/** Drops every connection, as the end of the process does, and opens the live register again. */
export async function restartTestServices(appServices: TestAppServices): Promise<TestServices> {
  appServices.sqlite.closeAllConnections();
  const { database, registerDirectory } = (await openRegister(appServices)).services;
  return { ...appServices, database, registerDirectory };
}

/** A device with a new register, built by the real migrations. */
export function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  return restartTestServices(createTestAppServices(options));
}
