import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { spacing } from './tokens';

export interface MessageProps {
  /** Shown in a tinted circle, unless `illustration` is given. */
  icon?: IconGlyph;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  description?: string;
  /** Buttons, stacked at full width. */
  children?: ReactNode;
}

/** A picture, a heading, one sentence and the actions, centred. Used in sheets and by `EmptyState`. */
export function Message({ icon, tone, illustration, title, description, children }: MessageProps) {
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        {illustration ?? (icon && <IconTile glyph={icon} tone={tone} size="large" />)}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="detail" color="textSecondary" align="center" style={styles.description}>
          {description}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.sm },
  picture: { alignItems: 'center', paddingBottom: spacing.sm },
  description: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
