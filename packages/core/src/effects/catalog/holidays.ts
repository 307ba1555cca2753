import type { Effect } from '@eavelight/api';
import { defineEffect } from './defineEffect';

export const HOLIDAY_EFFECTS: readonly Effect[] = [
  defineEffect('candy-cane', 'Candy Cane', 'chase', ['#ff1424', '#fff4e8'], {
    speed: 6,
    onPixelCount: 3,
  }),
  defineEffect('evergreen', 'Evergreen', 'twinkle', ['#00c24a', '#ff1f2d', '#ffc233'], {
    speed: 4,
  }),
  defineEffect(
    'vintage-bulbs',
    'Vintage Bulbs',
    'static',
    ['#ff1a1a', '#00c03a', '#ff8c00', '#1450ff', '#ffd400'],
    { offPixelCount: 1 },
  ),
  defineEffect('silent-night', 'Silent Night', 'fade', ['#1c3cff', '#ffe2a8'], { speed: 1 }),
  defineEffect('icicles', 'Icicles', 'twinkle', ['#c9ecff', '#2ea3ff', '#ffffff'], { speed: 7 }),
  defineEffect(
    'fireworks',
    'Fireworks',
    'twinkle',
    ['#1f5bff', '#ff1f33', '#ffffff', '#1f5bff', '#ff1f33'],
    {
      speed: 10,
    },
  ),
  defineEffect(
    'stars-and-stripes',
    'Stars and Stripes',
    'chase',
    ['#1f5bff', '#1f5bff', '#ffffff', '#ff1f33', '#ffffff', '#ff1f33'],
    { speed: 4, onPixelCount: 2 },
  ),
  defineEffect('old-glory', 'Old Glory', 'static', ['#e0102a', '#ffffff', '#1238d6'], {
    onPixelCount: 6,
  }),
  defineEffect('salute', 'Salute', 'fade', ['#1238d6', '#ffffff', '#e0102a', '#ffc94d'], {
    speed: 3,
  }),
  defineEffect('haunted', 'Haunted', 'wave', ['#ff6a00', '#8a1cff']),
  defineEffect('witches-brew', "Witches' Brew", 'twinkle', ['#5cff00', '#7a00e6', '#00b33c'], {
    speed: 8,
    onPixelCount: 2,
  }),
  defineEffect('jack-o-lantern', "Jack-o'-Lantern", 'twinkle', ['#ff4d00', '#ff7b00'], {
    speed: 7,
    onPixelCount: 3,
    offPixelCount: 1,
  }),
  defineEffect('shamrock', 'Shamrock', 'chase', ['#00b84a', '#a8f03c', '#ffffff'], {
    onPixelCount: 2,
  }),
  defineEffect('sweetheart', 'Sweetheart', 'wave', ['#ff0a45', '#ff5ca8', '#ffd1e3'], { speed: 4 }),
  defineEffect('harvest', 'Harvest', 'static', ['#c2410c', '#ffb81f', '#ff7300'], {
    onPixelCount: 3,
  }),
  defineEffect(
    'easter-eggs',
    'Easter Eggs',
    'static',
    ['#ff9ecb', '#fff07a', '#8ff0c0', '#9ccbff', '#cfa6ff'],
    { onPixelCount: 2 },
  ),
  defineEffect('paschal-candle', 'Paschal Candle', 'wave', ['#d90016', '#fff1d0', '#ffbf3c'], {
    speed: 2,
  }),
  defineEffect(
    'festival-of-lights',
    'Festival of Lights',
    'chase',
    ['#0a4bff', '#ffffff', '#7fbfff'],
    { speed: 3, onPixelCount: 2 },
  ),
  defineEffect('kinara', 'Kinara', 'static', ['#ff1414', '#00b02e'], {
    onPixelCount: 3,
    offPixelCount: 1,
  }),
  defineEffect('diya-glow', 'Diya Glow', 'twinkle', ['#ff9500', '#ff1f8f', '#ffd21f', '#a624ff']),
  defineEffect('crescent-moon', 'Crescent Moon', 'wave', ['#00a85a', '#ffd24a', '#f4fff6'], {
    speed: 3,
  }),
  defineEffect('red-lanterns', 'Red Lanterns', 'chase', ['#ff0f0f', '#ff0f0f', '#ffbb00'], {
    speed: 2,
    onPixelCount: 2,
    offPixelCount: 2,
  }),
  defineEffect('mardi-gras', 'Mardi Gras', 'chase', ['#8a12e0', '#00c24a', '#ffc400'], {
    speed: 8,
    onPixelCount: 3,
  }),
  defineEffect('fiesta', 'Fiesta', 'chase', ['#00b050', '#ffffff', '#ff1f2d'], {
    speed: 8,
    onPixelCount: 5,
  }),
  defineEffect('maple-leaf', 'Maple Leaf', 'static', ['#ff0d1a', '#ffffff'], { onPixelCount: 5 }),
  defineEffect('royal-jubilee', 'Royal Jubilee', 'twinkle', ['#5b21e6', '#ff1f33', '#ffffff'], {
    speed: 4,
    onPixelCount: 2,
  }),
  defineEffect(
    'midnight-countdown',
    'Midnight Countdown',
    'twinkle',
    ['#ffc933', '#ffffff', '#c4ccff'],
    { speed: 10, offPixelCount: 1 },
  ),
  defineEffect('first-dawn', 'First Dawn', 'fade', ['#ffd36b', '#ff8fa3', '#8fc7ff'], { speed: 3 }),
  defineEffect('freedom-day', 'Freedom Day', 'wave', ['#ff1414', '#ffc400', '#00b02e'], {
    speed: 4,
  }),
  defineEffect('the-dream', 'The Dream', 'fade', ['#e81212', '#00a83a', '#ffb800'], { speed: 1 }),
  defineEffect('bouquet', 'Bouquet', 'twinkle', ['#ff6fb5', '#d9a6ff', '#fff0f5', '#6fe08a'], {
    speed: 3,
  }),
  defineEffect('blue-plaid', 'Blue Plaid', 'chase', ['#0b2fd6', '#19b8c9', '#0b2fd6', '#ffb347'], {
    speed: 3,
    onPixelCount: 3,
  }),
  defineEffect('blue-planet', 'Blue Planet', 'wave', ['#0057ff', '#00d24b'], {
    speed: 3,
    onPixelCount: 2,
  }),
  defineEffect('parade', 'Parade', 'chase', ['#1f5bff', '#ff1f33', '#ffffff'], {
    speed: 8,
    offPixelCount: 2,
  }),
];
