import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { NumberStamp } from '../../components/NumberStamp';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { InlineIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** The number just assigned, large enough to copy onto the paper. */
export function SavedRecordBanner({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  const styles = useStyles();
  useAnnouncement(t('form.saved.announcement', { registerNo: record.registerNo }));
  return (
    <View style={styles.banner}>
      <View style={styles.heading}>
        <InlineIcon glyph={CircleCheck} size={18} color="success" />
        <Text variant="detailStrong" numberOfLines={1} style={styles.headingText}>
          {t('form.saved.heading', { title: record.title })}
        </Text>
      </View>
      <NumberStamp registerNo={record.registerNo} size="large" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
}));
