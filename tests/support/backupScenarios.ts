import { createBackupBytes, seedSmallRegister } from './backupFixtures';
import { createIncomingRecord } from './recordBuilders';
import { createTestServices } from './testServices';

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
