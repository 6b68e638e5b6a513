import { sql } from 'kysely';

import { createTestServices } from '../../../tests/support/testServices';

const SYNCHRONOUS_EXTRA = 3;

test.each([
  ['synchronous', SYNCHRONOUS_EXTRA],
  ['fullfsync', 1],
])('sets pragma %s so that a commit survives a power failure', async (pragma, expectedValue) => {
  const { database } = await createTestServices();

  const { rows } = await sql`pragma ${sql.raw(pragma)}`.execute(database);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});
