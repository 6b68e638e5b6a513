import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

const PALETTES = {
  light: { card: '#F4F4F6', text: '#111111', divider: '#C8C8CC', action: '#0060DF', destructive: '#D70015' },
  dark: { card: '#2C2C2E', text: '#FFFFFF', divider: '#48484A', action: '#5AA9FF', destructive: '#FF6961' },
};

export function useDialogPalette() {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

interface DialogCardProps {
  testID: string;
  title: string;
  buttons: { label: string; isDestructive?: boolean; onPress: () => void }[];
  children: ReactNode;
}

/** Imitates a system alert, so it does not use the app's theme. */
export function DialogCard({ testID, title, buttons, children }: DialogCardProps) {
  const palette = useDialogPalette();
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View testID={testID} style={[styles.card, { backgroundColor: palette.card }]}>
          <View style={styles.content}>
            <Text style={[styles.title, { color: palette.text }]}>{title}</Text>
            {children}
          </View>
          {buttons.map(({ label, isDestructive, onPress }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              onPress={onPress}
              style={[styles.button, { borderColor: palette.divider }]}
            >
              <Text style={[styles.label, { color: isDestructive ? palette.destructive : palette.action }]}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000066' },
  card: { width: 270, borderRadius: 14 },
  content: { padding: 16, gap: 6 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  button: { minHeight: 44, justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  label: { fontSize: 17, textAlign: 'center' },
});
