import { parseWholeNumber } from '@eavelight/core/text';
import { escapeRegExp } from 'es-toolkit';

import { normalizeName } from '../deviceChanges';

const PLACEHOLDER = /\{\s*(name|group|n+)\s*\}/gi;

export interface RenameRule {
  mode: 'pattern' | 'replace';
  pattern: string;
  /** As typed. */
  firstNumber: string;
  searchText: string;
  replacement: string;
}

interface PlaceholderValues {
  name: string;
  groupName: string;
  /** The device's index among those being renamed. */
  index: number;
}

/** Ignores letter case, and the kind of apostrophe and of space. */
function createSearchPattern(searchText: string): RegExp {
  const source = escapeRegExp(searchText.normalize('NFC'))
    .replace(/\s+/g, ' ')
    .replace(/['‘’]/g, "['‘’]");
  return new RegExp(source, 'gi');
}

/** The message for each invalid field of the rule's mode. */
export function validateRenameRule(rule: RenameRule): Partial<Record<keyof RenameRule, string>> {
  if (rule.mode === 'replace') return {};
  const unknownPlaceholder = /\{[^{}]*\}?/.exec(rule.pattern.replace(PLACEHOLDER, ''))?.[0];
  return {
    ...(unknownPlaceholder && {
      pattern: `${unknownPlaceholder} isn’t a placeholder. Use {name}, {group} or {n}.`,
    }),
    ...(parseWholeNumber(rule.firstNumber) === null && { firstNumber: 'Enter a whole number.' }),
  };
}

/** `{n}` is the device's number, padded with zeros to as many digits as it has letters. */
export function applyRenameRule(
  rule: RenameRule,
  { name, groupName, index }: PlaceholderValues,
): string {
  if (rule.mode === 'replace') {
    if (rule.searchText === '') return name;
    return normalizeName(
      name.replace(createSearchPattern(rule.searchText), () => rule.replacement),
    );
  }
  const number = (parseWholeNumber(rule.firstNumber) ?? 1) + index;
  const values: Partial<Record<string, string>> = { name, group: groupName };
  return normalizeName(
    rule.pattern.replace(
      PLACEHOLDER,
      (_match, key: string) =>
        values[key.toLowerCase()] ?? String(number).padStart(key.length, '0'),
    ),
  );
}
