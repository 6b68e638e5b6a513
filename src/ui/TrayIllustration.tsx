import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from './theme';

/** A letter above a desk tray. */
export function TrayIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={140} height={140} viewBox="0 0 140 140">
      <Circle cx={70} cy={70} r={68} fill={colors.accentMuted} />
      <G
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform="rotate(-7 70 56)">
          <Rect x={42} y={23} width={56} height={74} rx={6} />
          <Path d="M53 42h26M53 53h34M53 64h22" opacity={0.45} />
        </G>
        <Path d="M20 82h29l6 10h30l6-10h29v25a7 7 0 0 1-7 7H27a7 7 0 0 1-7-7z" />
      </G>
    </Svg>
  );
}
