/** The words of each grammatical category. A word belongs to one category. */
const WORDS_BY_CATEGORY = {
  on: 'on activate enable illuminate',
  off: 'off deactivate disable extinguish kill shutoff shutdown turnoff',
  increase:
    'up increase raise rise higher boost amplify intensify enhance stronger heighten improve elevate maximize maximise',
  decrease:
    'down decrease lower reduce lessen less drop attenuate diminish soften softer weaker lesser fade minimize minimise',
  brighten: 'brighten brighter brightener bright lighten lighter',
  dim: 'dim dimmer dimmed dimming darken darker dark darkness dull duller',
  more: 'more add extra',
  light:
    'light lights lighting lightings lamp lamps bulb bulbs led leds brightness illumination luminosity color colors colour colours hue',
  fan: 'fan fans',
  random: 'random randomize randomise randomly surprise shuffle different',
  scene: 'scene recall preset',
  effect: 'effect play pattern animation',
  verb: `turn switch put power set make change shift flip bring get give go run start show use apply adjust keep crank bump tone take move have let lets want wanna need like prefer wish
    setting spread become look try hit flick click press push pull send provide`,
  determiner: 'the my our your this that these those a an some',
  preposition: 'in at of to for by with into from near around',
  conjunction: 'and also plus',
  /** Starts a reason, in which unknown words are not names. */
  clause: 'because since so as im its',
  /** Negations, exceptions and times, which an immediate command would contradict. */
  unsupported:
    'dont not never stop except but unless if when until till after before tomorrow pm oclock noon midnight morning second seconds minute minutes hour hours schedule timer minus',
  filler: `please pls plz kindly thanks thank hey hi hello ok okay yes eavelight alexa siri google olly computer
    assistant system app robot bot pda cortana buddy dude
    can could would will may should must shall you i id we me us it them they is are be do ask mind help able possible
    now just again immediately quickly currently completely totally fully only then there here
    little bit tad slightly slight somewhat notch touch lot much few even very really way about
    all every each both any whole entire everything everywhere house home property apartment outside outdoor outdoors exterior
    level levels settings mode intensity strength output amount speed shade glow something group zone current
    ahead appreciate sure well too rather quite kind sort great good nice dear
    asap automatically instantly gently slowly gradually further anymore step than percent`,
} as const;

export type WordCategory = keyof typeof WORDS_BY_CATEGORY;

const WORD_CATEGORIES = new Map(
  Object.entries(WORDS_BY_CATEGORY).flatMap(([category, words]) =>
    words.split(/\s+/).map((word) => [word, category as WordCategory] as const),
  ),
);

const INFLECTED_CATEGORIES: readonly WordCategory[] = [
  'verb',
  'on',
  'off',
  'increase',
  'decrease',
  'brighten',
  'dim',
];

/** Also recognizes the regular forms of a verb, such as "turns", "powered" and "raising". */
export function findWordCategory(word: string): WordCategory | undefined {
  const stem = /^(.{4,}?)(?:s|ed|ing)$/.exec(word)?.[1];
  const stemCategory = stem && (WORD_CATEGORIES.get(stem) ?? WORD_CATEGORIES.get(`${stem}e`));
  return (
    WORD_CATEGORIES.get(word) ?? INFLECTED_CATEGORIES.find((category) => category === stemCategory)
  );
}

/** Percentages of brightness or fan speed. */
export const LEVEL_WORDS = new Map(
  Object.entries({
    100: 'maximum max full highest brightest high fast fastest',
    50: 'half halfway medium',
    25: 'low slow quarter',
    5: 'minimum min lowest dimmest slowest',
  }).flatMap(([level, words]) => words.split(' ').map((word) => [word, Number(level)] as const)),
);

const DEGREE = '(?: (?:a|bit|little|very|really|so|too|way|quite|getting))*';

/** Expressions whose meaning differs from that of their words, in order of application. */
const IDIOMS: readonly (readonly [RegExp, string])[] = [
  [/^(?:it is|its)(?: getting)? dark(?: (?:in|out))?(?: here| outside)?$/, 'lights on'],
  [new RegExp(`\\b(?:too|less|not so|not as|is|its|are)${DEGREE} bright\\b`, 'g'), 'dimmer'],
  [
    new RegExp(`\\b(?:too|less|not so|not as|is|its|are)${DEGREE} (?:dark|dim)\\b`, 'g'),
    'brighter',
  ],
  [
    /\bnot (?:bright enough|enough light)\b|\b(?:cant|cannot|can not|hard to) see(?: anything)?\b/g,
    'brighter',
  ],
  [/\btoo (?:much|high|strong|intense|harsh)\b/g, 'decrease'],
  [/\btoo (?:little|low|weak)\b/g, 'increase'],
  [/\b(?:all the way up|up all the way|as bright as possible)\b/g, 'increase maximum'],
  [/\b(?:all the way down|down all the way)\b/g, 'decrease minimum'],
  [/\b(?:up|down|out|over) here\b|\bthis (?:room|place)\b/g, 'here'],
  [/\b(?:shut|power)\b(.*) down\b/g, 'off$1'],
  [
    /\b(?:shut|close|cut|stop|no more|no)\b(?= (?:(?:all|the|my) )*light)(?!.* down\b)|\b(?:shut|cut|out)\b(?!.* down\b)/g,
    'off',
  ],
  [/\blight up(?= (?:the|my|our)\b)|\bopen(?= (?:the )?light)/g, 'turn on lights'],
  [/\bright (?:now|away)\b/g, 'now'],
  [/\bper cent\b|\bpercentage\b/g, 'percent'],
  [/\bhalf way\b/g, 'half'],
  [/(\d) (?:k|kelvin) white\b/g, '$1 kelvin'],
  [/\bi am\b/g, 'im'],
  [/\bit is\b/g, 'its'],
];

const QUESTION_PATTERN =
  /^(?:(?:hey|ok|okay|please) )?(?:is|are|was|were|did|does|do(?! you mind)|will(?! you)|should|whats?|hows?|why|which|who|where)\b/;

export function isQuestion(words: readonly string[]): boolean {
  return QUESTION_PATTERN.test(words.join(' '));
}

export function rewriteIdioms(words: readonly string[]): string[] {
  return IDIOMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    words.join(' '),
  )
    .split(' ')
    .filter((word) => word !== '');
}

/** "Back" is an adverb in "turn the patio back on", and part of a name in "turn the back on". */
export function removeAdverbBack(words: readonly string[]): string[] {
  return words.filter((word, index) => {
    if (word !== 'back' || index === 0 || !/^(?:on|off|up|down|to)$/.test(words[index + 1] ?? ''))
      return true;
    const previousCategory = findWordCategory(words[index - 1] ?? '');
    // An object follows in "turn back on the lights".
    if (previousCategory === 'verb') return index + 2 === words.length;
    return (
      previousCategory === 'determiner' ||
      previousCategory === 'conjunction' ||
      previousCategory === 'preposition'
    );
  });
}
