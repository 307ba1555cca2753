import { prettifyError, ZodError } from 'zod';

export function getErrorMessage(error: unknown): string {
  if (error instanceof ZodError) return prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}
