import { memo, useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { BULB_DOTS_PATH, WINDOW_PANES_PATH } from './houseGeometry';
import { HouseLayer } from './HouseLayer';

const LAMP_COLOR = '#f3c882';
const PATH_LIGHT_XS = [62, 112, 162, 238];

/** What a lit house adds to the scene: scattered light in `color`, windows and path lights. */
export const HouseGlow = memo(function HouseGlow({ color }: { color: string | undefined }) {
  const id = useId();
  return (
    <HouseLayer>
      <Defs>
        <RadialGradient id={`${id}ambient`}>
          <Stop offset={0} stopColor={color} stopOpacity={0.17} />
          <Stop offset={0.6} stopColor={color} stopOpacity={0.07} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}lamp`}>
          <Stop offset={0} stopColor={LAMP_COLOR} stopOpacity={0.45} />
          <Stop offset={1} stopColor={LAMP_COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={200} cy={96} rx={200} ry={82} fill={`url(#${id}ambient)`} />
      <Path d={WINDOW_PANES_PATH} fill={LAMP_COLOR} fillOpacity={0.82} />
      <Path
        d={BULB_DOTS_PATH}
        stroke="white"
        strokeOpacity={0.6}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      {PATH_LIGHT_XS.map((x) => (
        <G key={x}>
          <Ellipse cx={x} cy={166} rx={13} ry={4.5} fill={`url(#${id}lamp)`} />
          <Circle cx={x} cy={162} r={5} fill={`url(#${id}lamp)`} />
          <Circle cx={x} cy={162} r={1.5} fill="#ffe9c2" />
        </G>
      ))}
    </HouseLayer>
  );
});
