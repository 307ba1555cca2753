/** Parses up to 9 digits with optional thousands separators, such as "1,000". Null otherwise. */
export function parseWholeNumber(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[, ](?=\d{3}\b)/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
