import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const CELEBRATION_EFFECTS: readonly Effect[] = [
  defineEffect(
    'birthday-candles',
    'Birthday Candles',
    'twinkle',
    ['#ff3d9a', '#22d3ee', '#ffe11f', '#7c4dff'],
    { speed: 7, offPixelCount: 1 },
  ),
  defineEffect(
    'confetti',
    'Confetti',
    'chase',
    ['#ff2d55', '#ffcc00', '#2ee66b', '#1fa2ff', '#c74dff', '#ff8a1f'],
    { speed: 9 },
  ),
  defineEffect('champagne', 'Champagne', 'wave', ['#ffcf70', '#fff7e3', '#e8a23a'], { speed: 6 }),
  defineEffect('wedding-day', 'Wedding Day', 'twinkle', ['#fffaf0', '#ffd9c9'], { speed: 2 }),
  defineEffect('baby-pink', 'Baby Pink', 'fade', ['#ff7ab8', '#ffe0ee']),
  defineEffect('baby-blue', 'Baby Blue', 'fade', ['#4db2ff', '#e0f2ff']),
  defineEffect('graduation', 'Graduation', 'chase', ['#ffc400', '#1a2fd1'], {
    speed: 6,
    onPixelCount: 4,
    offPixelCount: 2,
  }),
  defineEffect(
    'dance-party',
    'Dance Party',
    'strobe',
    ['#ff00c8', '#00e5ff', '#b3ff00', '#7a2bff'],
    { speed: 9 },
  ),
  defineEffect('neon-nights', 'Neon Nights', 'wave', ['#ff00a8', '#00f0ff'], { speed: 9 }),
];
