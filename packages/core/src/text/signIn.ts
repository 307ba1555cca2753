import { z } from 'zod';

import { i18n } from './i18n';

export const SIGN_IN_CODE_LENGTH = 8;

/** One for each letter of the product's name. */
export const WORDMARK_COLORS = [
  '#ef4444',
  '#f59e0b',
  '#10b981',
  '#3b82f6',
  '#8b5cf6',
  '#ec4899',
  '#06b6d4',
  '#84cc16',
  '#f59e0b',
];

export const signInFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, { error: () => i18n.t('auth:invalidEmail') }),
});

/** Keeps the digits of `text`, and converts full-width ones. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
