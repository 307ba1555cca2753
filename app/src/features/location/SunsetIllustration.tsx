import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '../../theme';

const WIDTH = 360;
const HEIGHT = 104;
const SUN = { cx: 286, cy: 80 };
const BULB_COLOR = '#ffd9a0';

export function SunsetIllustration(): ReactElement {
  const skyId = useId();
  const glowId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden className="bg-preview" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#111538" />
            <Stop offset={0.5} stopColor="#43307a" />
            <Stop offset={0.85} stopColor="#d9667a" />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor="#ffb347" stopOpacity={0.9} />
            <Stop offset={1} stopColor="#ff7a45" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
        <Path
          d="M68 88 Q180 -56 292 88"
          fill="none"
          stroke="#ffffff"
          strokeOpacity={0.4}
          strokeDasharray="2 5"
          strokeLinecap="round"
        />
        <Circle {...SUN} r={72} fill={`url(#${glowId})`} />
        <Circle {...SUN} r={14} fill={BULB_COLOR} />
        <Path d="M0 84 Q70 78 150 87 T360 84 V104 H0 Z" fill={colors.preview} />
        <Path d="M140 96 V70 H162 L180 52 L198 70 H220 V96 Z" fill={colors.preview} />
        <Path d="M112 90 L122 58 L132 90 Z M228 94 L236 68 L244 94 Z" fill={colors.preview} />
        <Path
          d="M140 70 H162 L180 52 L198 70 H221"
          fill="none"
          stroke={BULB_COLOR}
          strokeWidth={2.4}
          strokeDasharray="0.1 5.83"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
