import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="textTertiary" style={styles.inset}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="textTertiary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm }, inset: { paddingHorizontal: spacing.xs } });
