import { sql } from 'kysely';

import { createTestServices } from '../../tests/support/testServices';
import { closeDatabase } from './openDatabase';

test('reports a full disk inside a transaction, not the failed rollback after it', async () => {
  const { database } = await createTestServices();
  await sql`pragma max_page_count = 1`.execute(database);

  const write = database.transaction().execute((transaction) =>
    transaction
      .insertInto('feedback')
      .values({ id: '1', text: 'x'.repeat(100_000), createdAt: '' })
      .execute(),
  );

  await expect(write).rejects.toThrow('database or disk is full');
});

test('lets a running transaction finish before it closes the connection', async () => {
  const { database } = await createTestServices();
  const write = database.transaction().execute(async (transaction) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    return transaction
      .updateTable('settings')
      .set({ officeName: 'Registry' })
      .returning('officeName')
      .execute();
  });

  await closeDatabase(database);

  expect(await write).toEqual([{ officeName: 'Registry' }]);
});
