import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';

export async function ensureDefaultCategory({
  database,
  clock,
  cryptography,
  localization,
}: RegisterServices) {
  const existingCategory = await database.selectFrom('categories').select('id').limit(1).executeTakeFirst();
  if (existingCategory) return;
  await database
    .insertInto('categories')
    .values({
      id: cryptography.createId(),
      code: 'GEN',
      name: localization.t('categories.defaultName'),
      isActive: 1,
      createdAt: getCurrentInstant(clock),
    })
    .execute();
}
