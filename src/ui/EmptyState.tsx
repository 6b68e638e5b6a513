import { ScrollView, StyleSheet } from 'react-native';

import { Message, type MessageProps } from './Message';
import { spacing } from './tokens';

/** A `Message` that fills the rest of the screen, and scrolls when large text needs more room. */
export function EmptyState(messageProps: MessageProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Message {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, paddingBottom: 2 * spacing.xl },
});
