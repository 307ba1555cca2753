import { memo, type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Mask,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {
  BULB_DOTS_PATH,
  BULB_PITCH,
  BULB_POSITIONS,
  GROUND_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  WINDOW_PANES_PATH,
} from './houseGeometry';
import { HouseLayer } from './HouseLayer';

const BEAM_SHAPE = `h-1.5l-5 34v18h${BULB_PITCH}v-18l-5 -34z`;
const BRIGHT_STARS = 'M28 30h.1M92 14h.1M141 33h.1M251 15h.1M297 44h.1M381 62h.1';
const FAINT_STARS =
  'M12 62h.1M55 47h.1M63 19h.1M116 41h.1M168 13h.1M226 8h.1M272 33h.1M315 17h.1M329 56h.1M386 14h.1';
const TREE_SHAPE = 'l11 26h-5l12 24h-6l12 26h-48l12 -26h-6l12 -24h-5z';

function Backdrop(): ReactElement {
  return (
    <>
      <Path
        d={BRIGHT_STARS}
        stroke="#e0e7ff"
        strokeOpacity={0.8}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d={FAINT_STARS}
        stroke="#c7d2fe"
        strokeOpacity={0.45}
        strokeWidth={1.1}
        strokeLinecap="round"
      />
      <Path d="M352 22a11 11 0 1 0 13 14a10 10 0 0 1 -13 -14z" fill="#dfe3f5" />
      <Path d="M0 132q40 -18 90 -8t220 2t90 -6v40h-400z" fill="#151a3c" />
      <Path d={`M17 82${TREE_SHAPE}M384 90${TREE_SHAPE}`} fill="#0b1226" />
    </>
  );
}

function Building(): ReactElement {
  return (
    <>
      <Path d="M98 44h16v4h-2v16h-12v-16h-2z" fill="#141c30" />
      <Path d="M38 86h100v70h-100zM262 94h100v62h-100z" fill="#1a2438" />
      <Path d="M31 86l30 -28h120v28zM369 94l-28 -26h-120v26z" fill="#0c1222" />
      <Path d="M135 156v-75l65 -52l65 52v75z" fill="#222e47" />
      <Path
        d="M31 85.5h98l71 -57.5l81 65.5h88"
        fill="none"
        stroke="#323f5c"
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d="M264 81l17 14h-17zM136 81l-8 6h8z" fill="#1a2438" />
      <Rect x={282} y={119} width={66} height={37} rx={1.5} fill="#111a2d" />
      <Path d="M282 128h66M282 137.5h66M282 147h66" stroke="#26324b" />
      <Path d="M188 156v-32a12 12 0 0 1 24 0v32z" fill="#0f172a" />
      <Circle cx={207.5} cy={138} r={1} fill="#8b7a55" />
      <Path d={WINDOW_PANES_PATH} fill="#2f3d5c" />
    </>
  );
}

/** The house at night, with a hole for each bulb and its beam while `isLit` is true. */
export const HouseScene = memo(function HouseScene({ isLit }: { isLit: boolean }) {
  const id = useId();
  return (
    <HouseLayer>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#0a0f1f" />
          <Stop offset={0.85} stopColor="#28265e" />
        </LinearGradient>
        <LinearGradient id={`${id}beam`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="black" stopOpacity={0.92} />
          <Stop offset={0.3} stopColor="black" stopOpacity={0.52} />
          <Stop offset={0.65} stopColor="black" stopOpacity={0.16} />
          <Stop offset={1} stopColor="black" stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id={`${id}bulb`}>
          <Stop offset={0.34} stopColor="black" />
          <Stop offset={0.46} stopColor="black" stopOpacity={0.4} />
          <Stop offset={1} stopColor="black" stopOpacity={0} />
        </RadialGradient>
        <Mask
          id={`${id}holes`}
          maskUnits="userSpaceOnUse"
          x={0}
          y={0}
          width={SCENE_WIDTH}
          height={SCENE_HEIGHT}
        >
          <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill="white" />
          {BULB_POSITIONS.map(({ x, y }) => (
            <G key={x}>
              <Path d={`M${x} ${y}${BEAM_SHAPE}`} fill={`url(#${id}beam)`} />
              <Circle cx={x} cy={y} r={BULB_PITCH / 2} fill={`url(#${id}bulb)`} />
            </G>
          ))}
        </Mask>
      </Defs>
      <G key={String(isLit)} mask={isLit ? `url(#${id}holes)` : undefined}>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${id}sky)`} />
        <Backdrop />
        <Building />
        <Path d={BULB_DOTS_PATH} stroke="#5b6780" strokeWidth={3.6} strokeLinecap="round" />
        <Rect y={GROUND_Y} width={SCENE_WIDTH} height={SCENE_HEIGHT - GROUND_Y} fill="#0a0f1f" />
        <Path d="M188 156h24l12 24h-48zM282 156h66l26 24h-88z" fill="#141c31" />
      </G>
    </HouseLayer>
  );
});
