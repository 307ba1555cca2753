import { findWordCategory } from './lexicon';

/** Replaces a matched name, so that an idiom can surround the name and never alters it. */
export const NAME_PLACEHOLDER = '#';

const DEGREE =
  '(?: (?:a|bit|little|very|really|so|way|quite|pretty|rather|kind of|kinda|getting))*';
const COPULA = `(is|its|are|looks|seems|feels)${DEGREE}`;
const EXCESS = '(?:(?:far )?too|not so|not as|not that)';
const DEVICES = '(?:(?:all|the|my|our|#) )*(?:light|lamp|fan)';

/** Expressions whose meaning differs from that of their words, in order of application. */
const IDIOMS: readonly (readonly [RegExp, string])[] = [
  // Spelling variants and synonyms
  [/\b(?:i am|we are)\b/g, 'im'],
  [/\b(?:it is|nobody is|nobodys|no 1 is)\b/g, 'its'],
  [/\b(?:instead of|rather than)\b/g, 'except'],
  [/\bcan ?not\b/g, 'cant'],
  [/\bper cent\b|\bpercentage\b/g, 'percent'],
  [/\bhalf way\b/g, 'half'],
  [/\bupto\b/g, 'up to'],
  [/(\d) (?:k|kelvin) white\b/g, '$1 kelvin'],
  [/\b(turn|switch|shut|lights?(?= of$)) of\b/g, '$1 off'],
  [/\b(is|its|are|way) to (?=bright|dark|dim)/g, '$1 too '],

  // Politeness and emphasis
  [
    /\b(?:good ?(?:night|morning|evening|bye)|do me a favou?r|as well|be so kind as|dont forget to)\b/g,
    'please',
  ],
  [/\bif (?:you (?:could|would|can|dont mind)|possible)\b/g, 'please'],
  [/\b(?:why dont you|how about|is it possible to|are you able to)\b/g, 'please'],
  [
    /\b(?:right now|right away|at once)\b|\bas (?:soon|fast) as (?:possible|you can)\b|\breal fast\b/g,
    'now',
  ],
  [/\bmake sure(?: that)?(.*?) (?:is|are)\b/g, 'make$1'],
  [/\bso (?:that )?(?:its|they are|theyre)\b/g, 'be'],
  [/ (?:that|which) (?:is|are)(?: still| currently)? (?:on|off)(?! the\b)\b/g, ''],
  [/\b(lights?|lamps?) (?:that|which) (?:is|are)\b/g, '$1'],

  // Times, places and reasons
  [/\b(?:in|for) a (?:little )?(?:bit|few|moment|sec)\b(?! of| more)/g, 'later'],
  [/\b(?:(?:every|each) (?:night|time)|at dark)\b/g, 'later'],
  [/\b(?:up|down|out|over) here\b|\bthis (?:room|place)\b/g, 'here'],
  [/\b(?:the (?:whole )?place|every room|all (?:the )?rooms)\b/g, 'everywhere'],
  [/\binside(?= (?:the |my )?#)/g, 'in'],
  [/# area\b/g, '#'],
  [/\b(?:(?:going|go|off) to|time for|im in) (?:bed|sleep)\b|^(?:its )?bed ?time\b/g, 'now'],
  [/\bwatch(?:ing)? (?:tv|television)\b|\bsave power\b|\bcant sleep\b/g, 'rest'],

  // Complaints
  [/^its(?: getting)? dark(?: in| out)?(?: here| outside)?$/, 'lights on'],
  [
    new RegExp(`\\b(?:${COPULA}|${EXCESS}) (?:bright(?: out)?|blinding)\\b`, 'g'),
    '$1 <too-bright>',
  ],
  [new RegExp(`\\b(?:${COPULA}|${EXCESS}) (?:dark(?: out)?|dim|dull)\\b`, 'g'), '$1 <too-dark>'],
  [/\bin the dark\b/g, '<too-dark>'],
  [/\b(?:not|isnt|arent) (?:bright enough|enough light)\b/g, 'is <too-dark>'],
  [
    /\b(?:cant|(?:hard|unable|not able) to|barely|hardly) (?:see|read)(?: anything| a thing| well)?\b/g,
    '<too-dark>',
  ],
  [/(?:\b(?:is|its|are) (?:\w+ ){0,2})?\btoo (?:much|high|strong|intense|harsh)\b/g, 'decrease'],
  [/(?:\b(?:is|its|are) (?:\w+ ){0,2})?\btoo (?:little|low|weak)\b/g, 'increase'],

  // Amounts
  [/\b(?:by|in) half\b/g, 'by 50 percent'],
  [/\b1 (?:of the )?(?=lights? (?:in|on|at|of) (?:the |my |our )?#|# light)/g, ''],
  [/\bcut(?= (?:the )?brightness)/g, 'reduce'],
  [/\bless bright\b/g, 'dimmer'],
  [/\bless (?:dark|dim)\b/g, 'brighter'],
  [/\b(?:all the way up|up all the way|max out)\b/g, 'increase maximum'],
  [/\b(?:all the way down|down all the way)\b/g, 'decrease minimum'],
  [/\b(dim|brighten|lower|raise)\b(.*) all the way\b/g, '$1$2 maximum'],
  [/\ball the way\b/g, 'fully'],
  [/\bas (bright|dim|high|low) as (?:possible|(?:it|they|you)(?: can)?(?: go| goes)?)/g, '$1 max'],
  [/\b(high|low) max\b/g, '$1est'],
  [/\b(?:[123]|a couple(?: of)?|a few) (?:notch|level|step|shade)(?:e?s)?\b/g, 'a notch'],

  // Power
  [/\bshut\b(.*) down\b/g, 'turn off$1'],
  [/(^|please |you )power\b(.*) down\b/g, '$1turn off$2'],
  [new RegExp(`\\b(?:close|stop|end|no more|no) (?=${DEVICES})`, 'g'), 'turn off '],
  [/\b(?:light|fire|power|wake) up(?= (?:the|my|our|here|#))/g, 'illuminate'],
  [/(^|please |you )light ((?:the|my|our) (?:#|\w+)|it(?= up))(?: up)?/g, '$1illuminate $2'],
  [new RegExp(`(^|please |you )on (?=${DEVICES}s?(?: please)?$)`, 'g'), '$1turn on '],
  [new RegExp(`\\b(?:open|start) (?=${DEVICES})`, 'g'), 'turn <implied-on> '],
  [
    /\b(need|want|like|get|have|give me|give us|there be)((?: some)? light)(?! colou?r| bulb)/g,
    '$1 <implied-on>$2',
  ],
  [/^lights?(?= please$)/, '<implied-on> $&'],
];

const QUESTION_PATTERN =
  /^(?:(?:hey|ok|okay|please) )?(?:is(?! it possible)|are(?! you able)|was|were (?:the|my|all)|does|has|have (?:you|i|we)|do(?! you mind| me)|will(?! you)|should|hows)\b/;

export function isQuestion(words: readonly string[]): boolean {
  return QUESTION_PATTERN.test(words.join(' '));
}

/** Keeps every `NAME_PLACEHOLDER` in `words`, in order. */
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
