/** Ignores letter case, surrounding spaces and the style of apostrophe. */
export function foldName(name: string): string {
  return name.trim().normalize('NFKC').toLowerCase().replaceAll('’', "'");
}
