import type { RegisterServices } from '../register/registerServices';
import { createCategory } from './categories';

export async function ensureDefaultCategory(services: RegisterServices) {
  const existingCategory = await services.database
    .selectFrom('categories')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingCategory) return;
  await createCategory(services, { code: 'GEN', name: services.localization.t('categories.defaultName') });
}
