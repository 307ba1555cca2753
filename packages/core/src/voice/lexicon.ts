/** The words of each grammatical category, other than verbs. A word belongs to one category. */
const WORDS_BY_CATEGORY = {
  on: 'on',
  off: 'off',
  /** Means "off" unless the phrase has another action, as in "dim the lights out on the patio". */
  out: 'out',
  increase: 'up higher stronger',
  decrease: 'down less softer weaker lesser gentler',
  brighten: 'brighter brightener bright brightly lighter',
  dim: 'dimmer dimly darker dark darkness dull duller',
  /** Only idioms produce these three. Each applies unless the phrase has another action. */
  tooDark: '<too-dark>',
  tooBright: '<too-bright>',
  impliedOn: '<implied-on>',
  more: 'more extra additional',
  light: `light lights lite lites lighting lightings lightbulb lightbulbs lamp lamps bulb bulbs led leds
    brightness illumination luminosity luminance color colors colour colours hue`,
  fan: 'fan fans',
  random: 'random randomly different',
  scene: 'scene preset',
  effect: 'effect pattern animation',
  determiner: 'the my our your this that these those a an some',
  preposition: 'in at of to for by with into from near around throughout across',
  conjunction: 'and also plus',
  subordinator: 'because cause cuz since so as',
  /** Includes contractions with a copula. */
  subject: 'i id im ive we its they theyre thats theres he she everyone everybody',
  copula: 'is are am was were feel feels feeling getting looks seems',
  /** Negations, exceptions, questions and times, which an immediate command would contradict. */
  unsupported: `dont not never cant cannot wont didnt doesnt isnt arent shouldnt wouldnt couldnt stop cancel refuse
    except but unless without besides minus if whether did what whats when whenever why how which who where
    until till after before while once during later soon remind schedule timer daily nightly weekly shortly eventually
    tomorrow tonight pm oclock noon midnight morning evening dusk dawn sunset sunrise weekend weekends weekdays
    monday tuesday wednesday thursday friday saturday sunday second seconds minute minutes hour hours`,
  /** Nouns and adjectives that describe the target or its brightness, and select no part of it. */
  attribute: `all every each both any single whole entire everything everywhere house home property apartment
    outside outdoor outdoors exterior smart philips electric overall general ambient current total complete damn
    level levels setting settings mode position intensity intense strength output amount speed glow glare percent`,
  /** Nouns and verbs that often accompany a command. They are names only in a target's position. */
  context: `sleep sleeps sleeping nap rest relax read reading watch watching cook cooking eat work working see save
    time today night bedtime dinner movie film eyes head headache hurt hurts energy electricity money
    baby kids children guests neighbors mood ambiance atmosphere shade option`,
  filler: `please pls plz kindly thanks thank hey hi hello yo oh um uh ok okay alright yes yeah sorry
    eavelight alexa siri google olly ollie jarvis echo cortana computer assistant system app robot bot pda buddy dude dear
    can could would will may might should must shall you u ya me us it them their do ask mind help able possible
    now just again already quick quickly asap pronto real really maybe perhaps possibly properly clearly simply better only then there here instead
    little bit tad slightly slight somewhat notch touch lot much few even very way about too rather quite pretty kind kinda sort
    fully gently slowly further anymore than something things ahead sure still great good nice`,
} as const;

/** Base forms. A `verb` introduces a request and has no meaning of its own. */
const VERBS_BY_CATEGORY = {
  verb: `turn switch put power set make change shift flip bring get give go come run start show use apply adjust
    modify alter keep crank bump tone take move have let lets want wanna need require like love prefer wish appreciate
    be spread become look try hit flick click press push pull send provide shine leave said`,
  on: 'activate enable illuminate turnon',
  off: 'deactivate disable extinguish kill douse shutoff shutdown turnoff switchoff blackout',
  out: 'shut cut',
  increase:
    'increase raise rise boost amplify intensify enhance heighten improve elevate maximize maximise',
  decrease: 'decrease lower reduce lessen drop attenuate diminish soften fade minimize minimise',
  brighten: 'brighten lighten undim',
  dim: 'dim darken',
  more: 'add',
  random: 'randomize randomise surprise shuffle',
  scene: 'recall',
  effect: 'play',
} as const;

/** A misspelling of one of these is not a plausible name, unlike "tower" for "lower". */
const CORRECTED_WORDS = `light lights lighting brightness brighten brighter increase decrease reduce
  dim dimmer turn switch change please the off`;

export type WordCategory = keyof typeof WORDS_BY_CATEGORY | keyof typeof VERBS_BY_CATEGORY;

function listEntries(wordsByCategory: Record<string, string>): [string, WordCategory][] {
  return Object.entries(wordsByCategory).flatMap(([category, words]) =>
    words.split(/\s+/).map((word): [string, WordCategory] => [word, category as WordCategory]),
  );
}

/** Includes forms that are not words, such as "turnned". */
function listInflections(verb: string): string[] {
  // The forms of "be" would include "bed".
  if (verb.length < 3) return [];
  const stems = [verb.replace(/e$/, ''), verb + verb.slice(-1)];
  return [`${verb}s`, ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`])];
}

/** Doubles, transposes or omits one letter of `word`, other than the first. */
function listMisspellings(word: string): string[] {
  return Array.from(word.slice(1)).flatMap((letter, index) => {
    const [prefix, suffix] = [word.slice(0, index + 1), word.slice(index + 2)];
    return [
      prefix + letter + letter + suffix,
      prefix + suffix.slice(0, 1) + letter + suffix.slice(1),
      ...(word.length > 3 ? [prefix + suffix] : []),
    ];
  });
}

const VERB_CATEGORIES = new Map(listEntries(VERBS_BY_CATEGORY));

const WORD_CATEGORIES = new Map([
  ...[...VERB_CATEGORIES].flatMap(([verb, category]) =>
    [verb, ...listInflections(verb)].map((form) => [form, category] as const),
  ),
  ...listEntries(WORDS_BY_CATEGORY),
]);

const CORRECTIONS = new Map(
  CORRECTED_WORDS.split(/\s+/).flatMap((word) =>
    listMisspellings(word).map((misspelling) => [misspelling, word] as const),
  ),
);

export function correctSpelling(word: string): string {
  return WORD_CATEGORIES.has(word) ? word : (CORRECTIONS.get(word) ?? word);
}

export function findWordCategory(word: string): WordCategory | undefined {
  return WORD_CATEGORIES.get(word);
}

export function isBaseVerb(word: string): boolean {
  return VERB_CATEGORIES.has(word);
}

/** Percentages of brightness or fan speed. */
export const LEVEL_WORDS = new Map(
  Object.entries({
    100: 'maximum max full highest brightest high fast fastest',
    50: 'half halfway medium',
    25: 'low slow quarter',
    5: 'minimum min lowest dimmest darkest slowest',
  }).flatMap(([level, words]) => words.split(' ').map((word) => [word, Number(level)] as const)),
);
