import { View } from 'react-native';

import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';

interface NumberStampProps {
  registerNo: string;
  /** A preview has a dashed outline, because its number is not assigned yet. */
  appearance?: 'assigned' | 'preview' | 'voided';
  size?: 'regular' | 'large';
}

export function NumberStamp({ registerNo, appearance = 'assigned', size = 'regular' }: NumberStampProps) {
  const styles = useStyles();
  const isVoided = appearance === 'voided';
  return (
    <View style={[styles.stamp, styles[appearance], styles[size]]}>
      <Text
        selectable={appearance !== 'preview'}
        variant={size === 'large' ? 'numberLarge' : 'number'}
        color={isVoided ? 'textSecondary' : 'accent'}
        align="center"
        isStruckThrough={isVoided}
      >
        {registerNo}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stamp: { flexShrink: 1, maxWidth: '100%', borderWidth: 1, borderColor: colors.accent },
  assigned: { backgroundColor: colors.accentMuted },
  preview: { borderStyle: 'dashed' },
  voided: { backgroundColor: colors.surfaceMuted, borderColor: colors.textTertiary },
  regular: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: spacing.sm },
  large: { padding: spacing.md, borderRadius: radius.button },
}));
