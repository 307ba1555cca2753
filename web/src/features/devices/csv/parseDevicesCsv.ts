import { LIMITS } from '@eavelight/core';
import Papa from 'papaparse';

import { unescapeCell } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

type Field = 'deviceId' | 'name' | 'groups';

/** Keyed by the header's letters in lower case. */
const FIELDS_BY_HEADER = new Map<string, Field>([
  ['deviceid', 'deviceId'],
  ['id', 'deviceId'],
  ['name', 'name'],
  ['devicename', 'name'],
  ['groups', 'groups'],
  ['group', 'groups'],
]);

/** The file as a whole cannot be read. `message` is shown to the user. */
export class CsvFileError extends Error {}

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  deviceId: string;
  /** Undefined if the file has no such column. */
  name?: string;
  groups?: string;
  /** Why the row's cells do not line up with the header. */
  layoutError?: string;
}

export interface CsvFile {
  rows: CsvRow[];
  ignoredHeaders: string[];
}

function getField(header: string): Field | undefined {
  return FIELDS_BY_HEADER.get(header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
}

function isHeaderRow(cells: string[]): boolean {
  return cells.length > 1 && cells.some((cell) => getField(cell) === 'deviceId');
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** The delimiter is the one that yields a header row: a title above it would mislead a guess. */
function splitIntoCells(text: string): string[][] {
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(text, {
      delimiter: candidate,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.some(isHeaderRow),
  );
  if (!delimiter)
    throw new CsvFileError(
      'The file needs a header row with “Device ID”, and “Name” or “Groups”. An export has the right columns.',
    );
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (error)
    throw new CsvFileError(`Row ${(error.row ?? 0) + 1} has a stray or unclosed quotation mark.`);
  return data;
}

function checkFields(headers: string[], fields: (Field | undefined)[]): void {
  if (!fields.includes('name') && !fields.includes('groups'))
    throw new CsvFileError(
      'The file has no “Name” or “Groups” column, so there is nothing to import.',
    );
  const repeatedHeader = headers.find(
    (_header, index) => fields[index] && fields.indexOf(fields[index]) < index,
  );
  if (repeatedHeader)
    throw new CsvFileError(
      `The file has more than one “${repeatedHeader.trim()}” column. Keep one.`,
    );
}

function getLayoutError(cells: string[], fields: (Field | undefined)[]): string | undefined {
  if (cells.slice(fields.length).some(hasText))
    return 'This row has more cells than the header. Put quotation marks around text that has a comma or a semicolon.';
  return fields.slice(cells.length).some(Boolean)
    ? 'This row has fewer cells than the header.'
    : undefined;
}

export function parseDevicesCsv(text: string): CsvFile {
  const table = splitIntoCells(text.replace(/\r\n?/g, '\n'));
  const headerIndex = table.findIndex(isHeaderRow);
  const headers = table[headerIndex] ?? [];
  const fields = headers.map(getField);
  checkFields(headers, fields);
  const idIndex = fields.indexOf('deviceId');

  const rows = table.flatMap((cells, index): CsvRow[] => {
    const isRepeatedHeader = cells[idIndex]?.trim() === headers[idIndex]?.trim();
    if (index <= headerIndex || isRepeatedHeader || !cells.some(hasText)) return [];
    const row: CsvRow = {
      rowNumber: index + 1,
      deviceId: '',
      layoutError: getLayoutError(cells, fields),
    };
    fields.forEach((field, columnIndex) => {
      if (field) row[field] = unescapeCell(cells[columnIndex]?.trim() ?? '');
    });
    return [row];
  });
  if (rows.length === 0) throw new CsvFileError('The file has no devices below its header row.');
  return {
    rows,
    ignoredHeaders: headers.filter((header, index) => !fields[index] && hasText(header)),
  };
}

export async function readDevicesCsv(file: Blob): Promise<CsvFile> {
  if (file.size > LIMITS.bodyByteCount)
    throw new CsvFileError(
      'The file is larger than 10 MB. Remove the rows or columns that you don’t need.',
    );
  const text = await file.text();
  if (/[\uFFFD\0]/.test(text))
    throw new CsvFileError(
      'The file isn’t UTF-8 text. In Excel, save it as “CSV UTF-8”. In Numbers, export it to CSV.',
    );
  return parseDevicesCsv(text);
}
