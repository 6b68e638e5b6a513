import { StyleSheet, View } from 'react-native';

import type { Category } from '../../domain/categories/categories';
import { useLocalization } from '../../i18n/useLocalization';
import { TONES } from '../../ui/colors';
import { useIsLargeText } from '../../ui/fontScale';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface CategoryRowProps {
  category: Category;
  onPress: () => void;
}

export function CategoryRow({ category: { code, name, isActive }, onPress }: CategoryRowProps) {
  const { t } = useLocalization();
  const { foreground, background } = isActive ? TONES.accent : TONES.neutral;
  const backgroundColor = useColors()[background];
  const isLargeText = useIsLargeText();
  const codeTile = (
    <View style={[styles.code, { backgroundColor }]}>
      <Text variant="numberSmall" color={foreground} align="center">
        {code}
      </Text>
    </View>
  );
  return (
    <ListRow
      label={t(isActive ? 'categories.label' : 'categories.inactiveLabel', { code, name })}
      title={name}
      titleColor={isActive ? 'textPrimary' : 'textSecondary'}
      {...(isLargeText ? { value: code, valueVariant: 'numberSmall' } : { leading: codeTile })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 52, paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: spacing.sm },
});
