import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const GAME_DAY_EFFECTS: readonly Effect[] = [
  defineEffect('red-and-gold', 'Red and Gold', 'chase', ['#e3121f', '#ffb81c'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('green-and-gold', 'Green and Gold', 'chase', ['#009e3d', '#ffb81c'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('blue-and-orange', 'Blue and Orange', 'chase', ['#0a3cff', '#ff5a00'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('purple-and-gold', 'Purple and Gold', 'chase', ['#6a1bdb', '#ffc629'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('blue-and-silver', 'Blue and Silver', 'chase', ['#0a3cff', '#d0d9e6'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('red-and-blue', 'Red and Blue', 'chase', ['#e3121f', '#0a3cff'], {
    speed: 7,
    onPixelCount: 4,
  }),
  defineEffect('black-and-gold', 'Black and Gold', 'chase', ['#ffb81c', '#ffb81c'], {
    speed: 7,
    onPixelCount: 4,
    offPixelCount: 4,
  }),
  defineEffect('green-and-white', 'Green and White', 'chase', ['#009e3d', '#ffffff'], {
    speed: 7,
    onPixelCount: 6,
  }),
  defineEffect('touchdown', 'Touchdown', 'strobe', ['#ffffff', '#ffb81c'], { speed: 8 }),
];
