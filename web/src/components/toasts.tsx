import { getErrorMessage, type Tone } from '@eavelight/core/text';
import { type ReactElement, useEffect } from 'react';
import { IoClose } from 'react-icons/io5';
import { create } from 'zustand';

import { IconButton } from './Button';
import { IconAvatar, TONES } from './feedback';

const TOAST_DURATION_MS = 6_000;

const useToast = create<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ toast: { message, tone } });
}

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), 'danger');
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** An error stays until it is dismissed or replaced. */
export function ToastHost(): ReactElement {
  const { toast } = useToast();
  useEffect(() => {
    if (!toast || toast.tone === 'danger') return;
    const timeout = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);
  // A toast must not reappear in the next session.
  useEffect(() => dismissToast, []);
  return (
    <div role="status" className="fixed right-6 top-4 z-30 max-w-md">
      {toast && (
        <div className="card flex items-center gap-3 p-2 text-secondary font-semibold shadow-xl">
          <IconAvatar tone={toast.tone} icon={TONES[toast.tone].icon} />
          <p>{toast.message}</p>
          <IconButton icon={IoClose} label="Dismiss" onClick={dismissToast} />
        </div>
      )}
    </div>
  );
}
