import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <FirstLineIcon variant="caption" glyph={CircleAlert} size={14} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingTop: spacing.xs },
  message: { flex: 1 },
});
