export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type CoordinateAxis = keyof Coordinates;

/** `wrongAxis` is a hemisphere of the other axis; `conflictingSign` is a minus with N or E. */
export type CoordinateError =
  'required' | 'notANumber' | 'outOfRange' | 'wrongAxis' | 'conflictingSign' | 'ambiguous';

export type CoordinateResult<Value> =
  { value: Value; error: null } | { value: null; error: CoordinateError };

const MAX_TEXT_LENGTH = 100;
const MAX_DEGREES = { latitude: 90, longitude: 180 };
const HEMISPHERES = { latitude: 'ns', longitude: 'ew' };
const DECIMAL_PLACES = 6;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const COORDINATE_PATTERN = new RegExp(
  `^([nsew])? ?([+-])? ?${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)? ?([nsew])?$`,
);

function normalizeText(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\b(north|south|east|west)\b/g, (word) => word.charAt(0))
    .replace(/\b(latitude|longitude|lat|long|lon|lng|geo)\b ?[:=]?/g, ' ')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ');
}

function trimSeparators(text: string): string {
  return text.replace(/^[ ;/]+|[ ,;/.]+$/g, '');
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Parses one coordinate: "39.74", "39,74", "104.99 W" or 39°44'21"N. */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult<number> {
  if (text.length > MAX_TEXT_LENGTH) return { value: null, error: 'notANumber' };
  if (text.trim() === '') return { value: null, error: 'required' };
  const match = COORDINATE_PATTERN.exec(trimSeparators(normalizeText(text)));
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match ?? [];
  if (!match || (prefix && suffix)) return { value: null, error: 'notANumber' };

  const hemisphere = prefix ?? suffix;
  if (hemisphere && !HEMISPHERES[axis].includes(hemisphere))
    return { value: null, error: 'wrongAxis' };
  const isNegative = hemisphere ? 'sw'.includes(hemisphere) : sign === '-';
  if (sign && isNegative !== (sign === '-')) return { value: null, error: 'conflictingSign' };

  const [minuteCount, secondCount] = [parseDecimal(minutes), parseDecimal(seconds)];
  const magnitude = parseDecimal(degrees) + minuteCount / 60 + secondCount / 3600;
  if (magnitude > MAX_DEGREES[axis] || minuteCount >= 60 || secondCount >= 60) {
    return { value: null, error: 'outOfRange' };
  }
  return {
    value: Number((isNegative ? -magnitude : magnitude).toFixed(DECIMAL_PLACES)),
    error: null,
  };
}

function parseOrderedPair(
  latitudeText: string,
  longitudeText: string,
): CoordinateResult<Coordinates> {
  const latitude = parseCoordinate(latitudeText, 'latitude');
  const longitude = parseCoordinate(longitudeText, 'longitude');
  if (longitude.error === 'notANumber') return longitude;
  if (latitude.error) return latitude;
  if (longitude.error) return longitude;
  return { value: { latitude: latitude.value, longitude: longitude.value }, error: null };
}

/** Every way to split `text` after a separator or hemisphere. A comma may also be a decimal mark. */
function getSplits(text: string): [string, string][] {
  return Array.from(text.matchAll(/[ ,;/nsew](?=.)/g), ({ index }) => [
    text.slice(0, index + 1),
    text.slice(index + 1),
  ]);
}

/** Parses a pair, latitude first unless hemispheres say otherwise. One coordinate is `required`. */
export function parseCoordinates(text: string): CoordinateResult<Coordinates> {
  if (text.length > MAX_TEXT_LENGTH) return { value: null, error: 'notANumber' };
  if (parseCoordinate(text, 'latitude').error !== 'notANumber')
    return { value: null, error: 'required' };
  const isLabeledLongitudeFirst = /\b(lon|lng).*\blat/i.test(text);
  const results = getSplits(trimSeparators(normalizeText(text))).map(([first, second]) =>
    isLabeledLongitudeFirst || (/[ew]/.test(first) && /[ns]/.test(second))
      ? parseOrderedPair(second, first)
      : parseOrderedPair(first, second),
  );
  const validResults = results.filter(({ error }) => error === null);
  if (new Set(validResults.map(({ value }) => JSON.stringify(value))).size > 1) {
    return { value: null, error: 'ambiguous' };
  }
  return (
    validResults[0] ??
    results.find(({ error }) => error !== 'notANumber') ?? { value: null, error: 'notANumber' }
  );
}

export interface CoordinateFieldsResult {
  value: Coordinates | null;
  errors: Record<CoordinateAxis, CoordinateError | null>;
}

/** Parses a form's two fields. A pair that is pasted into either one fills both. */
export function parseCoordinateFields(
  latitudeText: string,
  longitudeText: string,
): CoordinateFieldsResult {
  for (const [axis, text] of [
    ['latitude', latitudeText],
    ['longitude', longitudeText],
  ] as const) {
    const { value, error } = parseCoordinates(text);
    const isPair = error !== 'required' && error !== 'notANumber';
    if (isPair) return { value, errors: { latitude: null, longitude: null, [axis]: error } };
  }
  return {
    value: parseOrderedPair(latitudeText, longitudeText).value,
    errors: {
      latitude: parseCoordinate(latitudeText, 'latitude').error,
      longitude: parseCoordinate(longitudeText, 'longitude').error,
    },
  };
}
