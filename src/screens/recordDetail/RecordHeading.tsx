import { StyleSheet, View } from 'react-native';

import { NumberStamp } from '../../components/NumberStamp';
import { OverdueChip, VoidedChip } from '../../components/StatusChip';
import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RegisterRecord } from '../../domain/records/record';
import { isOverdue, isVoided } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function RecordHeading({ record, today }: { record: RegisterRecord; today: CalendarDate }) {
  const { t } = useLocalization();
  const category = useCategories().data?.find(({ id }) => id === record.categoryId);
  const party = t(`detail.party.${record.direction}`, { organization: record.organization });
  const isRecordVoided = isVoided(record);
  return (
    <View style={styles.heading}>
      <View style={styles.numberRow}>
        <NumberStamp registerNo={record.registerNo} appearance={isRecordVoided ? 'voided' : 'assigned'} />
        {isOverdue(record, today) && <OverdueChip />}
        {isRecordVoided && <VoidedChip />}
      </View>
      <Text
        selectable
        role="heading"
        variant="heading"
        color={isRecordVoided ? 'textSecondary' : 'textPrimary'}
        isStruckThrough={isRecordVoided}
      >
        {record.title}
      </Text>
      <Text selectable variant="detail" color="textSecondary">
        {category ? `${party} · ${category.name}` : party}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 10,
  },
});
