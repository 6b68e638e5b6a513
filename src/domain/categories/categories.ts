import { insertJsonRows } from '../../database/jsonRows';
import type { CategoryTable } from '../../database/schema/categories';
import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { getCurrentInstant } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { createCategorySchema, type CategoryInput } from './categorySchema';

export type Category = CategoryTable;

/** Active and inactive ones, by code. */
export function listCategories(database: RegisterDatabase): Promise<Category[]> {
  return database.selectFrom('categories').selectAll().orderBy('code').execute();
}

/** Reads the categories once, and returns a function from a category's id to its code. */
export async function loadCategoryCodeLookup(database: RegisterDatabase) {
  const categories = await database.selectFrom('categories').select(['id', 'code']).execute();
  const codeById = new Map(categories.map(({ id, code }) => [id, code]));
  return (categoryId: string): string => {
    const code = codeById.get(categoryId);
    if (code === undefined) throw new DomainError('categories.errors.notFound', { categoryId });
    return code;
  };
}

/** The category `preferredId` when it is active, and otherwise the oldest active one. */
export function chooseActiveCategory(
  database: RegisterDatabase,
  preferredId: string | null,
): Promise<Category> {
  return database
    .selectFrom('categories')
    .selectAll()
    .where('isActive', '=', 1)
    .orderBy((builder) => builder('id', 'is', preferredId), 'desc')
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
}

function buildCategory({ clock, cryptography }: RegisterServices, { code, name }: CategoryInput): Category {
  return { id: cryptography.createId(), code, name, isActive: 1, createdAt: getCurrentInstant(clock) };
}

/** The caller has validated `inputs` and checked that their codes are new. */
export async function insertCategories(
  services: RegisterServices,
  transaction: RegisterTransaction,
  inputs: readonly CategoryInput[],
): Promise<Category[]> {
  const categories = inputs.map((input) => buildCategory(services, input));
  await insertJsonRows(transaction, 'categories', categories);
  return categories;
}

export async function createCategory(services: RegisterServices, input: CategoryInput): Promise<Category> {
  const category = buildCategory(services, parseInput(createCategorySchema(services.localization.t), input));
  await services.database.transaction().execute(async (transaction) => {
    const existingCategory = (await listCategories(transaction)).find(({ code }) => code === category.code);
    if (existingCategory) {
      throw new DomainError('categories.errors.codeTaken', {
        code: category.code,
        name: existingCategory.name,
      });
    }
    await transaction.insertInto('categories').values(category).execute();
  });
  return category;
}

export function isCodeTakenError(error: unknown): boolean {
  return error instanceof DomainError && error.code === 'categories.errors.codeTaken';
}

/** Renames, deactivates or reactivates. A code never changes, because numbers and counters contain it. */
export async function updateCategory(
  { database, localization }: RegisterServices,
  input: { categoryId: string; name: string; isActive: boolean },
) {
  const { categoryId, isActive } = input;
  const { name } = parseInput(createCategorySchema(localization.t).pick({ name: true }), input);
  await database.transaction().execute(async (transaction) => {
    const categories = await listCategories(transaction);
    const hasOtherActiveCategory = categories.some((other) => other.isActive && other.id !== categoryId);
    if (!isActive && !hasOtherActiveCategory) throw new DomainError('categories.errors.lastActive');
    await transaction
      .updateTable('categories')
      .set({ name, isActive: isActive ? 1 : 0 })
      .where('id', '=', categoryId)
      .execute();
  });
}
