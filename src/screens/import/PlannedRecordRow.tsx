import { StyleSheet, View } from 'react-native';

import { StatusChip, VoidedChip } from '../../components/StatusChip';
import type { PlannedRecord } from '../../domain/importing/planRecords';
import { useLocalization } from '../../i18n/useLocalization';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function PlannedRecordRow({ record: { rowNumber, values } }: { record: PlannedRecord }) {
  const { t, formatDate } = useLocalization();
  return (
    <View accessible style={rowStyles.lines}>
      <View style={styles.line}>
        <Text
          variant="numberSmall"
          color={values.registerNo ? 'accent' : 'textTertiary'}
          style={styles.leading}
        >
          {values.registerNo || t('importing.preview.automaticNumber')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {`${t('importing.reports.row', { rowNumber })} · ${formatDate(values.documentDate)}`}
        </Text>
      </View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {values.title}
      </Text>
      <View style={styles.line}>
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.organization}>
          {values.organization}
        </Text>
        {values.voidReason ? <VoidedChip /> : <StatusChip status={values.status} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  leading: { flexGrow: 1, flexShrink: 1 },
  organization: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
