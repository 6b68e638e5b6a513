import { StyleSheet } from 'react-native';

import type { DateRange } from '../../domain/dates/calendarDates';
import type { ExportPlan } from '../../domain/exports/exportPlan';
import { formatDateRange } from '../../domain/exports/describeFilter';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface ExportPlanSummaryProps {
  plan: ExportPlan;
  onUseRange: (range: DateRange) => void;
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {children}
    </Text>
  );
}

function LimitNotice({
  message,
  action,
}: {
  message: string;
  action?: { label: string; onPress: () => void };
}) {
  useAnnouncement(message);
  return (
    <Notice tone="warning" message={message}>
      {action && <Button {...action} size="small" style={styles.action} />}
    </Notice>
  );
}

/** Says what the export will hold, or why it cannot be created. */
export function ExportPlanSummary({ plan, onUseRange }: ExportPlanSummaryProps) {
  const localization = useLocalization();
  const { t } = localization;
  switch (plan.outcome) {
    case 'noRecords':
      return <Caption>{t('exporting.errors.noRecords')}</Caption>;
    case 'tooManyPhotos':
      return <LimitNotice message={t('exporting.summary.tooManyPhotos', plan)} />;
    case 'tooManyRecords': {
      const { recordCount, limit, fittingRange } = plan;
      if (!fittingRange) return <LimitNotice message={t('exporting.summary.tooManyOnOneDay', { limit })} />;
      const label = t('exporting.summary.useRange', { range: formatDateRange(localization, fittingRange) });
      return (
        <LimitNotice
          message={t('exporting.summary.tooManyRecords', { recordCount, limit })}
          action={{ label, onPress: () => onUseRange(fittingRange) }}
        />
      );
    }
    case 'ready': {
      const records = t('common.recordCount', { count: plan.recordCount });
      if (plan.photoCount === null) return <Caption>{records}</Caption>;
      const photos = t('common.photoCount', { count: plan.photoCount });
      return <Caption>{t('exporting.summary.recordsAndPhotos', { records, photos })}</Caption>;
    }
  }
}

const styles = StyleSheet.create({ action: { marginTop: spacing.sm } });
