import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from './colors';
import { FirstLineIcon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: Info,
  accent: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` and `success` report a result, so they are announced. */
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconGlyph;
  /** Shown under the message, such as a button. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'neutral', icon, children }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  useAnnouncement(tone === 'danger' || tone === 'success' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <FirstLineIcon variant="detail" glyph={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="detailStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text role={tone === 'danger' ? 'alert' : undefined} variant="detail" color={foreground}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.button },
  body: { flex: 1, gap: 2 },
});
