import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FixedArea } from './fontScale';
import { Text } from './Text';
import { contentColumn, MIN_TOUCH_SIZE, spacing } from './tokens';

interface TabScreenProps {
  title: string;
  isTitleHidden?: boolean;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Controls that stay under the title. */
  controls?: ReactNode;
  /** A list, or a `ScrollView`, with `screenContent` as its content container style. */
  children: ReactNode;
}

export function TabScreen({ title, isTitleHidden = false, actions, controls, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FixedArea>
        <View style={styles.header}>
          {!isTitleHidden && (
            <View style={styles.titleRow}>
              <Text role="heading" variant="display" style={styles.title}>
                {title}
              </Text>
              {actions}
            </View>
          )}
          {controls}
        </View>
      </FixedArea>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
