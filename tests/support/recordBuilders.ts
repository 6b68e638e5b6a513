import { createRecord, type CreateRecordInput } from '../../src/domain/records/createRecord';
import { createEmptyRecordInput } from '../../src/domain/records/record';
import type { RegisterServices } from '../../src/domain/register/registerServices';

type Overrides = Partial<CreateRecordInput>;

const DOCUMENT_DATE = '2026-03-02';

export function buildIncomingRecordInput(overrides: Overrides & { categoryId: string }): CreateRecordInput {
  return {
    ...createEmptyRecordInput({
      direction: 'in',
      categoryId: overrides.categoryId,
      documentDate: DOCUMENT_DATE,
    }),
    title: 'Notice of road works',
    organization: 'City Council',
    ...overrides,
  };
}

function buildOutgoingRecordInput(overrides: Overrides & { categoryId: string }): CreateRecordInput {
  return buildIncomingRecordInput({ direction: 'out', title: 'Request for a permit', ...overrides });
}

export async function getDefaultCategoryId({ database }: RegisterServices): Promise<string> {
  const category = await database
    .selectFrom('categories')
    .select('id')
    .where('code', '=', 'GEN')
    .executeTakeFirstOrThrow();
  return category.id;
}

/** Dated 2026-03-02, in the category GEN, unless overridden. */
export async function createIncomingRecord(services: RegisterServices, overrides: Overrides = {}) {
  const categoryId = overrides.categoryId ?? (await getDefaultCategoryId(services));
  return createRecord(services, buildIncomingRecordInput({ ...overrides, categoryId }));
}

/** Dated 2026-03-02, in the category GEN, unless overridden. */
export async function createOutgoingRecord(services: RegisterServices, overrides: Overrides = {}) {
  const categoryId = overrides.categoryId ?? (await getDefaultCategoryId(services));
  return createRecord(services, buildOutgoingRecordInput({ ...overrides, categoryId }));
}

/** Fills a field to its limit. */
export function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length);
}
