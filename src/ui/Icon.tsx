import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { useFontScale } from './fontScale';
import { useColors } from './theme';
import { typography, type TextVariant } from './tokens';

/** Import each icon from `lucide-react-native/icons/<name>`: the root import bundles all of them. */
export type IconGlyph = LucideIcon;

const DEFAULT_SIZE = 20;
/** A larger icon would take its room from the text. */
const MAX_INLINE_SCALE = 1.5;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text around it carries the label. */
export function Icon({ glyph: Glyph, size = DEFAULT_SIZE, color = 'textSecondary' }: IconProps) {
  return <Glyph aria-hidden size={size} color={useColors()[color]} style={{ flexShrink: 0 }} />;
}

/** An icon beside text, which grows with the system's text size. */
export function InlineIcon({ size = DEFAULT_SIZE, ...iconProps }: IconProps) {
  const scale = Math.min(useFontScale(), MAX_INLINE_SCALE);
  return <Icon {...iconProps} size={size * scale} />;
}

/** An icon at the start of wrapping text of `variant`, centred on the first line at every text size. */
export function FirstLineIcon({ variant, ...iconProps }: IconProps & { variant: TextVariant }) {
  const height = typography[variant].lineHeight * useFontScale();
  return (
    <View style={{ height, justifyContent: 'center' }}>
      <InlineIcon {...iconProps} />
    </View>
  );
}
