import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface NextNumberRowProps {
  registerNo: string;
  groupTitle: string;
  categoryLabel: string;
  onPress: () => void;
}

export function NextNumberRow({ registerNo, groupTitle, categoryLabel, onPress }: NextNumberRowProps) {
  const { t } = useLocalization();
  return (
    <Touchable
      label={t('numbering.nextNumbers.rowLabel', { registerNo, groupTitle, categoryLabel })}
      onPress={onPress}
      style={rowStyles.row}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="textTertiary">
          {categoryLabel}
        </Text>
        <Text variant="number" color="accent">
          {registerNo}
        </Text>
      </View>
      <Icon glyph={Pencil} size={18} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
