import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from './colors';
import { useColors } from './theme';
import { typography, type TextVariant } from './tokens';

/** Import each icon from `lucide-react-native/icons/<name>`: the root import bundles all of them. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text around it carries the label. */
export function Icon({ glyph: Glyph, size = 20, color = 'textSecondary' }: IconProps) {
  return <Glyph aria-hidden size={size} color={useColors()[color]} style={{ flexShrink: 0 }} />;
}

/** An icon at the start of wrapping text of `variant`, centred on the first line at every text size. */
export function FirstLineIcon({ variant, ...iconProps }: IconProps & { variant: TextVariant }) {
  const height = typography[variant].lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <Icon {...iconProps} />
    </View>
  );
}
