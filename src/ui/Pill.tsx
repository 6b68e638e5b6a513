import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useLocalization } from '../i18n/useLocalization';
import { TONES } from './colors';
import { useFontScale } from './fontScale';
import { InlineIcon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

/** A pill looks 36 high. The rest of its touch target is transparent margin. */
const OUTLINE_INSET = (MIN_TOUCH_SIZE - 36) / 2;

const CLEAR_BUTTON_WIDTH = 36;
const MAX_WIDTH = 260;

interface PillProps {
  label: string;
  /** What a screen reader says, when the label alone is unclear. */
  spokenLabel?: string;
  onPress: () => void;
  isSelected?: boolean;
  tone?: 'accent' | 'danger';
  icon?: IconGlyph;
  variant?: TextVariant;
  /** Shows a chevron, for a pill that opens a sheet. */
  opensSheet?: boolean;
  /** A selected pill then ends in a clear button, labelled "Clear <label>". */
  onClear?: () => void;
}

export function Pill({
  label,
  spokenLabel,
  onPress,
  isSelected = false,
  tone = 'accent',
  icon,
  variant = 'detailMedium',
  opensSheet = false,
  onClear,
}: PillProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const { width: windowWidth } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const color = isSelected || tone === 'danger' ? foreground : 'textSecondary';
  const isClearable = isSelected && onClear !== undefined;
  return (
    <View style={[styles.pill, { maxWidth: Math.min(MAX_WIDTH * fontScale, windowWidth - 2 * spacing.lg) }]}>
      <View
        style={[
          styles.outline,
          isSelected && { backgroundColor: colors[background], borderColor: colors[foreground] },
        ]}
      />
      <Touchable
        label={spokenLabel ?? label}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.body, isClearable && styles.clearableBody]}
      >
        {icon && <InlineIcon glyph={icon} size={16} color={color} />}
        <Text variant={variant} color={color} numberOfLines={fontScale > 1 ? 2 : 1} style={styles.label}>
          {label}
        </Text>
        {opensSheet && !isClearable && <InlineIcon glyph={ChevronDown} size={16} color={color} />}
      </Touchable>
      {isClearable && (
        <Touchable
          label={t('common.clearNamed', { name: label })}
          onPress={() => onClear()}
          hitSlop={{ left: MIN_TOUCH_SIZE - CLEAR_BUTTON_WIDTH }}
          style={styles.clearButton}
        >
          <InlineIcon glyph={X} size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

/** One scrolling line of pills. It extends over its parent's screen margin. */
export function PillRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Pills that wrap onto further lines. */
export function PillGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  pill: { flexShrink: 1, flexDirection: 'row' },
  outline: {
    position: 'absolute',
    top: OUTLINE_INSET,
    bottom: OUTLINE_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
  },
  clearableBody: { paddingRight: 0 },
  clearButton: { width: CLEAR_BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
