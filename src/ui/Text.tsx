import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useMaxFontScale } from './fontScale';
import { useColors } from './theme';
import { typography, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  isStruckThrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isStruckThrough,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const textDecorationLine = isStruckThrough ? 'line-through' : 'none';
  return (
    <NativeText
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align ?? 'left', textDecorationLine },
        style,
      ]}
      {...textProps}
    />
  );
}
