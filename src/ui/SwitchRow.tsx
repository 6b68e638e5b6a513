import { Switch, View } from 'react-native';

import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { useColors } from './theme';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={rowStyles.row}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.controlOutline }}
        thumbColor={colors.onPhoto}
      />
    </View>
  );
}
