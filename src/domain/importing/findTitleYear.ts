import { countValues, hasValue, type Sheet, type SheetRow } from '../spreadsheets/sheet';
import { convertChineseNumerals } from './convertChineseNumerals';
import { parseDateText } from './parseDateText';

/** True for a heading between records, such as "2026" or "2026年1月". */
function isYearHeading(sheet: Sheet, row: SheetRow): boolean {
  if (countValues(row) > 1) return false;
  const text = row.cells.find(hasValue) ?? '';
  return /^(19|20)\d\d\b/.test(convertChineseNumerals(text)) && !parseDateText(text, sheet);
}

/** The one year that the sheet's name, its title rows and its year headings state. "2024/25" states two. */
export function findTitleYear(sheet: Sheet, titleRows: SheetRow[]): string | undefined {
  const yearHeadings = sheet.rows.filter((row) => isYearHeading(sheet, row));
  const title = [sheet.name, ...[...titleRows, ...yearHeadings].flatMap(({ cells }) => cells)].join(' ');
  const years = new Set(convertChineseNumerals(title).match(/\b(19|20)\d\d([-–/]\d+)?\b/g));
  const [year] = years;
  return years.size === 1 && year?.length === 4 ? year : undefined;
}
