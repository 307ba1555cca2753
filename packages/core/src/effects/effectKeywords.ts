import { EFFECT_IDS_BY_HOLIDAY } from './holidayEffects';

const HOLIDAYS_BY_EFFECT_ID = new Map(
  Object.entries(EFFECT_IDS_BY_HOLIDAY).map(([holidayCode, effectId]) => [effectId, holidayCode]),
);

const KEYWORDS_BY_EFFECT_ID: Readonly<Record<string, string>> = {
  'builtin-every-third-bulb': 'warm white accent',
  'builtin-warm-pairs': 'white accent',
  'builtin-night-watch': 'cool white security',
  'builtin-candy-cane': 'christmas xmas',
  'builtin-evergreen': 'xmas',
  'builtin-vintage-bulbs': 'christmas xmas',
  'builtin-silent-night': 'xmas',
  'builtin-icicles': 'christmas xmas winter',
  'builtin-fireworks': 'fourth 4th of july patriotic',
  'builtin-stars-and-stripes': 'fourth 4th of july patriotic',
  'builtin-old-glory': 'fourth 4th of july patriotic',
  'builtin-witches-brew': 'halloween',
  'builtin-jack-o-lantern': 'halloween pumpkin',
  'builtin-shamrock': 'saint irish',
  'builtin-festival-of-lights': 'chanukah',
  'builtin-crescent-moon': 'ramadan',
  'builtin-red-lanterns': 'chinese',
  'builtin-the-dream': 'martin luther king',
  'builtin-harvest': 'fall autumn',
  'builtin-falling-leaves': 'autumn',
  'builtin-cherry-blossom': 'spring',
  'builtin-tulip-field': 'spring',
  'builtin-fireflies': 'summer',
  'builtin-lemonade': 'summer',
  'builtin-tropical': 'summer',
  'builtin-snowfall': 'winter',
  'builtin-frost': 'winter',
  'builtin-pink-ribbon': 'breast cancer',
  'builtin-gold-ribbon': 'childhood cancer',
  'builtin-green-light': 'veterans',
};

/** Space-separated words, beyond its name, by which people search for a built-in effect. */
export function getEffectKeywords(effectId: string): string {
  return [HOLIDAYS_BY_EFFECT_ID.get(effectId), KEYWORDS_BY_EFFECT_ID[effectId]].join(' ');
}
