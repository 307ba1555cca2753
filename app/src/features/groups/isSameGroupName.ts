import { compareNames } from '@eavelight/core';

function foldName(name: string): string {
  return name.trim().replaceAll('’', "'");
}

/** Ignores case, accents, surrounding spaces and the style of apostrophe, which varies by keyboard. */
export function isSameGroupName(first: string, second: string): boolean {
  return compareNames(foldName(first), foldName(second)) === 0;
}
