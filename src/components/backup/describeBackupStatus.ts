import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { BackupStatus } from '../../domain/backup/backupStatus';
import { getLocalDate, type CalendarDate } from '../../domain/dates/calendarDates';
import { countDaysSince, isBackupDue } from '../../domain/reminders/backupReminder';
import type { Localization } from '../../i18n/localization';
import type { Tone } from '../../ui/colors';
import type { IconGlyph } from '../../ui/Icon';

export interface BackupStatusText {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  description: string;
}

export function describeBackupStatus(
  { t, formatDate }: Localization,
  status: BackupStatus,
  today: CalendarDate,
): BackupStatusText {
  const { lastBackupAt, changeCount: count } = status;
  const isDue = isBackupDue(status, today);
  const appearance = isDue
    ? ({ icon: ShieldAlert, tone: 'warning' } as const)
    : ({ icon: Shield, tone: 'accent' } as const);
  if (lastBackupAt === null) {
    const description = count > 0 ? t('backup.status.onlyOnPhone', { count }) : t('backup.status.nothingYet');
    return { ...appearance, title: t('backup.status.never'), description };
  }
  const date = formatDate(getLocalDate(lastBackupAt));
  if (count === 0) {
    const description = t('backup.status.noChangesSince', { date });
    return { icon: ShieldCheck, tone: 'success', title: t('backup.status.current'), description };
  }
  if (!isDue) {
    const description = t('backup.status.changesSince', { count, date });
    return { ...appearance, title: t('backup.status.behind'), description };
  }
  const days = t('backup.status.days', { count: countDaysSince(lastBackupAt, today) });
  const changes = t('backup.status.changes', { count });
  return {
    ...appearance,
    title: t('backup.status.due'),
    description: t('backup.status.age', { days, changes }),
  };
}
