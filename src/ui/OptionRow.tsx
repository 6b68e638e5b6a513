import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

const CHECK_SIZE = 20;

interface OptionRowProps extends Omit<RowContentProps, 'trailing' | 'titleColor'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
  ...content
}: OptionRowProps) {
  const enabledColor = isSelected ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role={role}
      label={content.title}
      accessibilityHint={content.subtitle ?? content.value}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      <RowContent {...content} titleColor={isDisabled ? 'textTertiary' : enabledColor} />
      <View style={{ width: CHECK_SIZE }}>
        {isSelected && <Icon glyph={Check} size={CHECK_SIZE} color="accent" />}
      </View>
    </Touchable>
  );
}
