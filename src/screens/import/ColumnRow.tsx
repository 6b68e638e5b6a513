import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getTargetLabel, isField, type ColumnTarget } from '../../domain/importing/importFields';
import type { TableColumn } from '../../domain/importing/tableColumns';
import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const SHOWN_SAMPLE_COUNT = 3;

interface ColumnRowProps {
  column: TableColumn;
  target: ColumnTarget;
  direction: Direction;
  onPress: () => void;
}

export function ColumnRow({ column, target, direction, onPress }: ColumnRowProps) {
  const { t } = useLocalization();
  const targetLabel = getTargetLabel(t, target, direction);
  const samples =
    column.sampleValues.slice(0, SHOWN_SAMPLE_COUNT).join(' · ') || t('importing.columns.empty');
  return (
    <Touchable
      label={t('importing.columns.rowLabel', { label: column.label, target: targetLabel })}
      accessibilityHint={samples}
      onPress={onPress}
      style={rowStyles.row}
    >
      <View style={styles.texts}>
        <View style={styles.mapping}>
          <Text
            variant="bodyMedium"
            color={target === 'ignore' ? 'textTertiary' : 'textPrimary'}
            style={styles.label}
          >
            {column.label}
          </Text>
          <Badge label={targetLabel} tone={isField(target) ? 'accent' : 'neutral'} />
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {samples}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  mapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  label: { flexGrow: 1, flexShrink: 1 },
});
