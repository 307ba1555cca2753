import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const EVERYDAY_EFFECTS: readonly Effect[] = [
  defineEffect('every-third-bulb', 'Every Third Bulb', 'static', ['#ffc07a', '#ffc07a'], {
    offPixelCount: 2,
  }),
  defineEffect('warm-pairs', 'Warm Pairs', 'static', ['#ffab52', '#ffab52'], {
    onPixelCount: 2,
    offPixelCount: 4,
  }),
  defineEffect('moonlight', 'Moonlight', 'static', ['#cfe0ff', '#7f9fff'], { offPixelCount: 1 }),
  defineEffect('candlelight', 'Candlelight', 'twinkle', ['#ff8a1f', '#ffb454'], { speed: 4 }),
  defineEffect('starlight', 'Starlight', 'twinkle', ['#ffffff', '#bcd4ff', '#ffe9c4'], {
    speed: 3,
    offPixelCount: 2,
  }),
  defineEffect('marquee', 'Marquee', 'chase', ['#ffd98a', '#fff3dc'], {
    speed: 7,
    onPixelCount: 2,
    offPixelCount: 1,
  }),
  defineEffect('aurora', 'Aurora', 'wave', ['#1fe5a0', '#22c3ee', '#8b5cf6', '#ec4899'], {
    speed: 4,
  }),
  defineEffect('sunset', 'Sunset', 'wave', ['#ffb020', '#ff5a4f', '#c026d3'], { speed: 2 }),
  defineEffect('ocean', 'Ocean', 'wave', ['#0033ff', '#00a6ff', '#00ffd0'], { speed: 3 }),
  defineEffect(
    'rainbow',
    'Rainbow',
    'wave',
    ['#ff0000', '#ff9500', '#ffee00', '#00e03c', '#0066ff', '#a100ff'],
    { speed: 7 },
  ),
  defineEffect('lava-lamp', 'Lava Lamp', 'fade', ['#ff2a00', '#ff0080', '#7a00ff'], { speed: 2 }),
  defineEffect('night-watch', 'Night Watch', 'static', ['#ffffff', '#e6efff']),
];
