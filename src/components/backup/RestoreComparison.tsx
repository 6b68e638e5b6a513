import { StyleSheet, View } from 'react-native';

import type { RegisterSummary } from '../../domain/backup/registerSummary';
import { useLocalization } from '../../i18n/useLocalization';
import type { RestorePreview } from '../../queries/restore';
import { Card } from '../../ui/Card';
import { useIsLargeText } from '../../ui/fontScale';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface ComparisonRowProps {
  label: string;
  sourceName: string;
  sourceValue: string;
  currentValue: string;
}

function ComparisonRow(row: ComparisonRowProps) {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      aria-label={t('backup.restore.comparison.row', { ...row })}
      style={[rowStyles.row, styles.row, isLargeText && styles.wrapped]}
    >
      <Text variant="detail" color="textSecondary" style={isLargeText ? styles.fullWidth : styles.cell}>
        {row.label}
      </Text>
      <Text variant="detailStrong" align="right" style={styles.sourceCell}>
        {row.sourceValue}
      </Text>
      <Text variant="detail" color="textSecondary" align="right" style={styles.cell}>
        {row.currentValue}
      </Text>
    </View>
  );
}

/** The date and counts of the data to restore, beside those of the current register. */
export function RestoreComparison({ preview, sourceName }: { preview: RestorePreview; sourceName: string }) {
  const { t, formatInstant, formatNumber } = useLocalization();
  const isLargeText = useIsLargeText();
  const { staged, currentSummary } = preview;
  const unknownText = t('backup.restore.comparison.unknown');
  const countLabels: Record<keyof RegisterSummary, string> = {
    incomingCount: t('common.directions.in'),
    outgoingCount: t('common.directions.out'),
    photoCount: t('photos.heading'),
  };
  return (
    <Card>
      <View aria-hidden style={[rowStyles.row, styles.row]}>
        {!isLargeText && <View style={styles.cell} />}
        <Text variant="captionStrong" color="accent" align="right" style={styles.sourceCell}>
          {sourceName}
        </Text>
        <Text variant="captionStrong" color="textTertiary" align="right" style={styles.cell}>
          {t('backup.restore.comparison.current')}
        </Text>
      </View>
      <ComparisonRow
        label={t('common.date')}
        sourceName={sourceName}
        sourceValue={formatInstant(staged.savedAt)}
        currentValue={currentSummary ? t('backup.restore.comparison.now') : unknownText}
      />
      {(Object.keys(countLabels) as (keyof RegisterSummary)[]).map((countName) => (
        <ComparisonRow
          key={countName}
          label={countLabels[countName]}
          sourceName={sourceName}
          sourceValue={formatNumber(staged.summary[countName])}
          currentValue={currentSummary ? formatNumber(currentSummary[countName]) : unknownText}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  fullWidth: { width: '100%' },
  cell: { flex: 3 },
  sourceCell: { flex: 4 },
});
