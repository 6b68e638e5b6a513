import { createHash } from 'node:crypto';

import { executeScript } from '../../../tests/support/register/databaseDamage';
import { createTestAppServices } from '../../../tests/support/testServices';
import { runWithDatabase } from '../../database/runWithDatabase';
import type { BackupDatabase } from './backupFormat';
import { computeContentChecksum } from './contentChecksum';

function hashLines(lines: string[]) {
  return createHash('sha256').update(lines.join('\n')).digest('hex');
}

function encodeValues(values: string[]) {
  return values.map((value) => `X'${Buffer.from(value).toString('hex').toUpperCase()}'`).join(',');
}

// If this fails, every existing backup would be refused as altered.
test('follows the definition in docs/data-format.md', async () => {
  const services = createTestAppServices();
  const rowidTable = 'CREATE TABLE letters (title, serial)';
  const keyedTable = 'CREATE TABLE codes (code primary key) without rowid';
  await services.files.createDirectory('cache/test');
  executeScript(
    services,
    'cache/test/backup.sqlar',
    `pragma user_version = 3; ${rowidTable}; ${keyedTable};
    insert into letters values ('é', 12), ('', null); insert into codes values ('B'), ('A')`,
  );

  const checksum = await runWithDatabase(
    services.sqlite,
    'cache/test/backup.sqlar',
    (backup: BackupDatabase) => computeContentChecksum(services.cryptography, backup, {}),
  );

  const schemaRows = [
    encodeValues(['table', 'letters', rowidTable]),
    encodeValues(['table', 'codes', keyedTable]),
  ];
  expect(checksum).toBe(
    hashLines([
      'user_version 3',
      `sqlite_schema ${hashLines(schemaRows)}`,
      `codes ${hashLines(["X'41'", "X'42'"])}`,
      `letters ${hashLines(["X'C3A9',X'3132'", "X'',NULL"])}`,
    ]),
  );
});
