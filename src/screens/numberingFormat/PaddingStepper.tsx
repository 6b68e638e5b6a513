import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';

import { SERIAL_PADDING_RANGE } from '../../domain/numbering/numberingSchemas';
import { useLocalization } from '../../i18n/useLocalization';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

interface PaddingStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function PaddingStepper({ value, onChange }: PaddingStepperProps) {
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();

  function changeValue(count: number) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('numbering.format.digitCount', { count }));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('numbering.format.fewerDigits')}
        icon={Minus}
        isDisabled={value <= SERIAL_PADDING_RANGE.min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="number" aria-label={t('numbering.format.digitCount', { count: value })}>
        {formatNumber(value)}
      </Text>
      <IconButton
        label={t('numbering.format.moreDigits')}
        icon={Plus}
        isDisabled={value >= SERIAL_PADDING_RANGE.max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    // The buttons are touch targets already, so they use the row's own padding.
    marginVertical: -spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceMuted,
  },
}));
