import { createIncomingRecord } from '../recordBuilders';
import { createTestServices } from '../testServices';
import { createBackupBytes, seedSmallRegister } from './backupFixtures';

// Separate from backupFixtures.ts, which Playwright and the crash test load: only Jest can load testServices.ts.

export async function createSeededServices() {
  const services = await createTestServices();
  await seedSmallRegister(services);
  return services;
}

/** The backup holds serials 1 to 3. The register has since issued 4. */
export async function createOutdatedBackup() {
  const services = await createSeededServices();
  const bytes = await createBackupBytes(services);
  await createIncomingRecord(services, { title: 'After the backup' });
  return { services, bytes };
}
