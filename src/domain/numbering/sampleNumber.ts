import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { chooseActiveCategory } from '../categories/categories';
import type { CalendarDate } from '../dates/calendarDates';
import { getSettings } from '../settings/settings';
import type { NumberFormat } from './numberFormats';
import { planNumber } from './planNumbers';

/** The code of the category that a new form starts with. */
export async function getSampleCategoryCode(database: RegisterDatabase): Promise<string> {
  const { lastCategoryId } = await getSettings(database);
  const category = await chooseActiveCategory(database, lastCategoryId);
  return category.code;
}

/** The number that a record of `today` would get under `format`, which need not be saved. */
export async function getSampleNumber(database: RegisterDatabase, format: NumberFormat, today: CalendarDate) {
  const subject = { documentDate: today, categoryCode: await getSampleCategoryCode(database) };
  const { registerNo } = await planNumber(database, format, subject);
  return registerNo;
}
