import {
  formatHexColor,
  getLightStatePalette,
  isLightStateAnimated,
  renderLightState,
  type ResolvedAction,
} from '@eavelight/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { IoPower } from 'react-icons/io5';

import { useCurrentTime } from '../useCurrentTime';

const UNLIT_COLOR = '#334155';
const FRAME_INTERVAL_MS = 80;
const MIN_OPACITY = 0.4;

export type Appearance = Pick<ResolvedAction, 'state' | 'effect'>;

export function formatGradient(colors: readonly string[], angle = 135): string {
  return `linear-gradient(${angle}deg, ${colors.join()})`;
}

export function getAppearanceBackground({ state, effect }: Appearance, angle?: number): string {
  return state.on ? formatGradient(getLightStatePalette(state, effect), angle) : UNLIT_COLOR;
}

export function Swatch({ appearance }: { appearance: Appearance }): ReactElement {
  return (
    <span
      className="grid size-10 shrink-0 place-items-center rounded-tile text-white ring-1 ring-inset ring-black/10"
      style={{ background: getAppearanceBackground(appearance) }}
    >
      {!appearance.state.on && <IoPower aria-hidden size={18} />}
    </span>
  );
}

interface BulbRowProps {
  appearance: Appearance;
  bulbCount?: number;
  isAnimated?: boolean;
  className?: string;
}

export function BulbRow({
  appearance: { state, effect },
  bulbCount = 18,
  isAnimated = false,
  className = 'h-11',
}: BulbRowProps): ReactElement {
  const isAnimating =
    isAnimated &&
    isLightStateAnimated(state, effect) &&
    !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  const currentTime = useCurrentTime(isAnimating ? FRAME_INTERVAL_MS : null);
  const elapsedMs = isAnimating ? Math.max(0, Math.round(currentTime - performance.timeOrigin)) : 0;
  const pixels = renderLightState({ ...state, brightness: 100 }, effect, bulbCount, elapsedMs);
  const opacity = MIN_OPACITY + ((1 - MIN_OPACITY) * state.brightness) / 100;
  return (
    <span
      aria-hidden
      className={clsx(
        'flex shrink-0 items-center justify-evenly overflow-hidden rounded-tile bg-preview',
        className,
      )}
    >
      {pixels.map(formatHexColor).map((color, index) => (
        <span
          key={index}
          className="size-1.5 rounded-full"
          style={
            color === '#000000'
              ? { background: UNLIT_COLOR }
              : {
                  background: `radial-gradient(#fff9, ${color} 70%), ${color}`,
                  boxShadow: `0 0 7px 2px ${color}`,
                  opacity,
                }
          }
        />
      ))}
    </span>
  );
}
