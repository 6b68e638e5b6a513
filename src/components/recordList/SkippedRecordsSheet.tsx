import { View } from 'react-native';

import type { BulkChangeResult } from '../../domain/records/bulkChanges';
import type { Translate } from '../../i18n/localization';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { rowStyles } from '../../ui/ListRow';
import { ListSheet } from '../../ui/ListSheet';
import { Text } from '../../ui/Text';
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
    <ListSheet
      controller={controller}
      title={t('ledger.selection.skippedTitle', { count: skipped.length })}
      description={describeChangedCount(t, result)}
      items={skipped}
      renderItem={(record) => (
        <View accessible style={rowStyles.lines}>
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
      )}
      footer={<Button label={t('common.done')} onPress={controller.close} />}
    />
  );
}
