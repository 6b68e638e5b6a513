import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { NumberStamp } from '../../components/NumberStamp';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** The number just assigned, large enough to copy onto the paper. */
export function SavedRecordCard({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  useAnnouncement(t('form.saved.announcement', { registerNo: record.registerNo }));
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <Icon glyph={CircleCheck} size={18} color="success" />
        <Text variant="detailStrong" numberOfLines={2} style={styles.headingText}>
          {t('form.saved.heading', { title: record.title })}
        </Text>
      </View>
      <NumberStamp registerNo={record.registerNo} size="large" />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
});
