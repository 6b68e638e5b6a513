import { countAllRecords, type RegisterSummary } from '../../domain/backup/registerSummary';
import type { Localization } from '../../i18n/localization';

export function describeContents(
  { t, formatByteCount }: Localization,
  summary: RegisterSummary,
  byteCount: number,
) {
  return t('backup.save.contents', {
    records: t('common.recordCount', { count: countAllRecords(summary) }),
    photos: t('common.photoCount', { count: summary.photoCount }),
    size: formatByteCount(byteCount),
  });
}
