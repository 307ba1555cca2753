import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const SEASON_EFFECTS: readonly Effect[] = [
  defineEffect('cherry-blossom', 'Cherry Blossom', 'wave', ['#ff8fbf', '#ffffff', '#ffc2dc'], {
    speed: 2,
  }),
  defineEffect(
    'tulip-field',
    'Tulip Field',
    'static',
    ['#ff2447', '#3ddc55', '#ffe01f', '#3ddc55', '#c23cff', '#3ddc55'],
    { onPixelCount: 2 },
  ),
  defineEffect('spring-rain', 'Spring Rain', 'chase', ['#5fd0ff', '#a6ffd9'], {
    speed: 8,
    offPixelCount: 4,
    direction: 'reverse',
  }),
  defineEffect('fireflies', 'Fireflies', 'twinkle', ['#d4ff2a', '#ffe95c'], { offPixelCount: 3 }),
  defineEffect('lemonade', 'Lemonade', 'fade', ['#fff23d', '#ff7aa8'], { speed: 4 }),
  defineEffect('tropical', 'Tropical', 'wave', ['#00e0c2', '#ffe01f', '#ff4f7b'], { speed: 6 }),
  defineEffect('campfire', 'Campfire', 'twinkle', ['#ff1e00', '#ff6a00', '#ffb300'], { speed: 9 }),
  defineEffect(
    'falling-leaves',
    'Falling Leaves',
    'chase',
    ['#d92b04', '#ff8c00', '#ffcc33', '#8f9e12'],
    { speed: 3, onPixelCount: 2, offPixelCount: 1, direction: 'reverse' },
  ),
  defineEffect('snowfall', 'Snowfall', 'chase', ['#ffffff', '#d6e9ff'], {
    speed: 4,
    offPixelCount: 3,
  }),
  defineEffect('frost', 'Frost', 'fade', ['#8fe3ff', '#4a6bff', '#f0faff'], { speed: 2 }),
];
