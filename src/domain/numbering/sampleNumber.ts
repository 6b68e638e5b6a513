import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { listCategories } from '../categories/categories';
import type { CalendarDate } from '../dates/calendarDates';
import { getSettings } from '../settings/settings';
import type { NumberFormat } from './numberFormats';
import { planNumber } from './planNumbers';

/** The code of the category that was used last, or else of the first active one. */
export async function getSampleCategoryCode(database: RegisterDatabase): Promise<string> {
  const { lastCategoryId } = await getSettings(database);
  const activeCategories = (await listCategories(database)).filter(({ isActive }) => isActive);
  const category = activeCategories.find(({ id }) => id === lastCategoryId) ?? activeCategories[0];
  if (!category) throw new Error('Table categories has no active row');
  return category.code;
}

/** The number that a record of `today` would get under `format`, which need not be saved. */
export async function getSampleNumber(database: RegisterDatabase, format: NumberFormat, today: CalendarDate) {
  const subject = { documentDate: today, categoryCode: await getSampleCategoryCode(database) };
  const { registerNo } = await planNumber(database, format, subject);
  return registerNo;
}
