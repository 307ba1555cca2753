/**
 * A spreadsheet runs a cell that starts with one of these characters as a formula. Where the list
 * separator is a semicolon, it also starts a new cell after each semicolon.
 */
const FORMULA = `['"]*[=+\\-@＝＋－＠]`;
/** Text that a spreadsheet would rewrite as a number or a date, such as "007" or "1-2". */
const NUMERIC_TEXT = `'*(?![1-9]\\d{0,9}$)\\d[\\d .,:/%eE+-]*$`;

const ESCAPE_POSITION = new RegExp(`(?<=^|;)(?=${FORMULA})|^(?=${NUMERIC_TEXT})`, 'g');
const ESCAPE_CHARACTER = new RegExp(`(?<=^|;)'(?=${FORMULA})|^'(?=${NUMERIC_TEXT})`, 'g');
const LIST_ITEM = /\s*"((?:[^"]|"")*)"\s*(?=[;\n]|$)|[^;\n]+/g;

/** Inserts apostrophes that make a spreadsheet keep `text` as text. */
export function escapeCell(text: string): string {
  return text.replace(ESCAPE_POSITION, "'");
}

/** The inverse of `escapeCell`. */
export function unescapeCell(cell: string): string {
  return cell.replace(ESCAPE_CHARACTER, '');
}

/** Separates names with semicolons. A name with a semicolon or a quote is quoted as in CSV. */
export function formatNameList(names: readonly string[]): string {
  return names
    .map((name) => (/[;"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name))
    .join('; ');
}

/** The inverse of `formatNameList`. A line break also separates names. */
export function parseNameList(text: string): string[] {
  return Array.from(text.matchAll(LIST_ITEM), ([item, quotedName]) =>
    (quotedName?.replaceAll('""', '"') ?? item).trim(),
  ).filter(Boolean);
}
