import { i18n } from './i18n';
import { errorStrings } from './strings/errorStrings';

function isErrorCode(value: unknown): value is keyof typeof errorStrings {
  return typeof value === 'string' && value in errorStrings;
}

/** Returns the text that users see for a thrown value or an error code. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : error;
  return i18n.t(isErrorCode(code) ? code : 'unknown', { ns: 'errors' });
}
