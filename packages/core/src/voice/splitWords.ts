import { normalizeText } from './normalizeText';

// prettier-ignore
const SMALL_NUMBERS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const NUMBER_VALUES = new Map<string, number>([
  ...SMALL_NUMBERS.map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
]);

const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?: (?:${SMALL_NUMBERS.slice(1, 10).join('|')}))?|${SMALL_NUMBERS.join('|')})\\b`;
const HUNDREDS = `(?:(?:${BELOW_HUNDRED} |a )?hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;
const NUMBER_PATTERN = new RegExp(
  `\\b(?:${BELOW_HUNDRED} thousand(?: ${HUNDREDS})?|${HUNDREDS})\\b`,
  'g',
);

function evaluateNumberWords(text: string): number {
  let thousands = 0;
  let value = 0;
  for (const word of text.split(' ')) {
    if (word === 'thousand') [thousands, value] = [value * 1000, 0];
    else if (word === 'hundred') value = Math.max(value, 1) * 100;
    else value += NUMBER_VALUES.get(word) ?? 0;
  }
  return thousands + value;
}

/** Lowercase words without accents or punctuation, with spoken numbers as digits. */
export function splitWords(text: string): string[] {
  return normalizeText(
    text
      .normalize('NFKC')
      .replace(/%/g, ' percent ')
      .replace(/(\d),(?=\d{3})/g, '$1')
      .replace(/(^|\s)-(?=\d)/g, ' minus '),
  )
    .replace(/\d+/g, ' $& ')
    .replace(NUMBER_PATTERN, (numberWords) => String(evaluateNumberWords(numberWords)))
    .split(' ')
    .filter((word) => word !== '');
}
