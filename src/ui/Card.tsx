import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

interface CardProps {
  children: ReactNode;
  /** Pads the card and spaces its children. Without it, the children are rows with a line between them. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles();
  if (isPadded) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one `Card`. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderWidth: 1, borderRadius: radius.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    separator: { height: 1, backgroundColor: colors.border },
    segment: { ...surface, borderWidth: 1, borderTopWidth: 0 },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  };
});
