import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from './colors';
import { useIsLargeText } from './fontScale';
import { Icon, type IconGlyph } from './Icon';
import { useColors } from './theme';
import { radius } from './tokens';

const SIZES = {
  small: { edgeLength: 32, iconSize: 18, borderRadius: radius.small },
  medium: { edgeLength: 40, iconSize: 20, borderRadius: radius.small },
  large: { edgeLength: 64, iconSize: 28, borderRadius: radius.round },
};

interface IconTileProps {
  glyph: IconGlyph;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** Decorative. With large text, a tile beside a row's text gives up its room, so that words stay whole. */
export function IconTile({ glyph, tone = 'accent', size = 'small' }: IconTileProps) {
  const { edgeLength, iconSize, borderRadius } = SIZES[size];
  const backgroundColor = useColors()[TONES[tone].background];
  if (useIsLargeText() && size !== 'large') return null;
  return (
    <View style={[styles.tile, { width: edgeLength, height: edgeLength, borderRadius, backgroundColor }]}>
      <Icon glyph={glyph} size={iconSize} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
