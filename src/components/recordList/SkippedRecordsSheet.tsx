import { FlatList, StyleSheet, View } from 'react-native';

import type { BulkChangeResult } from '../../domain/records/bulkChanges';
import type { Translate } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { CardSegment } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { SheetController } from '../../ui/useSheet';

export function describeChangedCount(t: Translate, { changedIds }: BulkChangeResult): string {
  if (changedIds.length === 0) return t('ledger.selection.unchanged');
  return t('ledger.selection.updated', { count: changedIds.length });
}

interface SkippedRecordsSheetProps {
  controller: SheetController;
  result: BulkChangeResult;
}

export function SkippedRecordsSheet({ controller, result }: SkippedRecordsSheetProps) {
  const { t } = useLocalization();
  const { skipped } = result;
  return (
    <Sheet
      {...controller.sheetProps}
      title={t('ledger.selection.skippedTitle', { count: skipped.length })}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={controller.close} />}
    >
      <FlatList
        data={skipped}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="detail" color="textSecondary" style={styles.summary}>
            {describeChangedCount(t, result)}
          </Text>
        }
        renderItem={({ item: record, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === skipped.length - 1}>
            <View accessible style={styles.row}>
              <Text variant="numberSmall" color="accent">
                {record.registerNo}
              </Text>
              <Text variant="bodyStrong" numberOfLines={2}>
                {record.title}
              </Text>
              <Text variant="detail" color="textSecondary">
                {t(`records.skipCauses.${record.cause}`)}
              </Text>
            </View>
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 11 },
});
