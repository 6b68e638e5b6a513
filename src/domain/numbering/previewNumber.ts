import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { loadCategoryCodeLookup } from '../categories/categories';
import type { NumberRequest } from './assignNumbers';
import { getNumberFormats } from './numberFormats';
import { planNumber } from './planNumbers';

export type NumberPreviewInput = Pick<NumberRequest, 'direction' | 'documentDate' | 'categoryId'>;

/** The number that a record saved now would get. It reserves nothing. */
export async function previewNumber(
  database: RegisterDatabase,
  { direction, documentDate, categoryId }: NumberPreviewInput,
): Promise<string> {
  const formats = await getNumberFormats(database);
  const getCategoryCode = await loadCategoryCodeLookup(database);
  const subject = { documentDate, categoryCode: getCategoryCode(categoryId) };
  const { registerNo } = await planNumber(database, formats[direction], subject);
  return registerNo;
}
