import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { ROW_INSET, spacing, type TextVariant } from './tokens';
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
  return (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <Text color={titleColor}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant={valueVariant} color="textTertiary" numberOfLines={2} style={styles.shrinking}>
            {value}
          </Text>
        ) : null}
      </View>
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
    paddingHorizontal: ROW_INSET,
    paddingVertical: 10,
  },
  /** A row whose content is several lines of text. */
  lines: { gap: 2, paddingHorizontal: ROW_INSET, paddingVertical: 11 },
});

const styles = StyleSheet.create({
  // A value that does not fit beside the title moves under it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
