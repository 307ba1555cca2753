import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const AWARENESS_EFFECTS: readonly Effect[] = [
  defineEffect('pink-ribbon', 'Pink Ribbon', 'static', ['#ff3d9e', '#ff9ccb'], { onPixelCount: 4 }),
  defineEffect(
    'pride',
    'Pride',
    'static',
    ['#e40303', '#ff8c00', '#ffed00', '#00a62e', '#244cff', '#8f1fb8'],
    { onPixelCount: 3 },
  ),
  defineEffect('gold-ribbon', 'Gold Ribbon', 'static', ['#ffb300', '#ffd95c'], { onPixelCount: 4 }),
  defineEffect('purple-ribbon', 'Purple Ribbon', 'static', ['#7d1fff', '#b98aff'], {
    onPixelCount: 4,
  }),
  defineEffect('teal-ribbon', 'Teal Ribbon', 'static', ['#00b8a9', '#6ff2e2'], { onPixelCount: 4 }),
  defineEffect('green-light', 'Green Light', 'static', ['#00d12e', '#00d12e'], {
    offPixelCount: 1,
  }),
  defineEffect('heartbeat', 'Heartbeat', 'fade', ['#ff0019', '#59000a'], { speed: 9 }),
  defineEffect('blue-ribbon', 'Blue Ribbon', 'static', ['#0a3cff', '#5c8dff'], { onPixelCount: 4 }),
];
