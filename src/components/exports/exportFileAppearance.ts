import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';

import { getLocalDate, getYear, type CalendarDate } from '../../domain/dates/calendarDates';
import type { ExportFile, ExportFormat } from '../../domain/exports/exportFile';
import type { Localization } from '../../i18n/localization';
import type { IconGlyph } from '../../ui/Icon';

export const EXPORT_FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  pdf: FileText,
  xlsx: FileSpreadsheet,
  csv: Table,
};

/** For example "PDF · 41 records · 1.2 MB · 2 Mar". */
export function describeExportFile(
  localization: Localization,
  exportFile: ExportFile,
  today: CalendarDate,
): string {
  const { t, formatByteCount, formatDate, formatDayAndMonth } = localization;
  const date = getLocalDate(exportFile.createdAt);
  return t('exporting.history.details', {
    format: t(`exporting.formats.${exportFile.format}`),
    records: t('common.recordCount', { count: exportFile.recordCount }),
    size: formatByteCount(exportFile.byteCount),
    date: getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatDate(date),
  });
}
