import { getErrorMessage } from '../../i18n';
import { showToast } from './overlayStore';

/** Starts `operation` from an event handler, and shows a toast if it rejects. */
export function runWithErrorToast(operation: () => Promise<unknown>): void {
  operation().catch((error: unknown) =>
    showToast({ tone: 'danger', message: getErrorMessage(error) }),
  );
}
