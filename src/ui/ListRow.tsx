import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { spacing, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  valueVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The inside of a row, for a control that supplies its own role. Its parent has `rowStyles.row`. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  value,
  valueVariant = 'detail',
  leading,
  trailing,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text
      variant={valueVariant}
      color="textTertiary"
      numberOfLines={isLargeText ? undefined : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  ) : null;
  return (
    <>
      {leading}
      <View style={styles.texts}>
        <Text color={titleColor}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to the title, value and subtitle, joined by commas. */
  label?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, label, hasChevron = true, isDisabled = false, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View style={rowStyles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      label={label ?? [content.title, content.value, content.subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={rowStyles.row}
    >
      <RowContent {...content} titleColor={isDisabled ? 'textTertiary' : content.titleColor} />
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="textTertiary" />}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 100, minWidth: 12, maxWidth: '55%' },
});
