import { i18n } from '@eavelight/core/text';
import { useIsMutating, type UseMutationResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { IoClose } from 'react-icons/io5';
import { useBeforeUnload } from 'react-router';

import { Button, IconButton } from './Button';
import { ErrorBanner } from './feedback';
import { Form } from './fields/Form';
import { dismissToast } from './toasts';

const SIZE_CLASSES = {
  small: 'w-[32rem]',
  short: 'h-[28rem] w-[42rem]',
  medium: 'h-[44rem] w-[50rem]',
  large: 'h-[54rem] w-[70rem]',
};

interface DialogProps {
  title: string;
  subtitle?: string;
  size?: keyof typeof SIZE_CLASSES;
  /** Asks before closing. */
  isDirty?: boolean;
  /** The state of the request that `onSubmit` starts. */
  mutation?: Pick<UseMutationResult, 'error' | 'isPending'>;
  /** A sentence beside the buttons. */
  summary?: ReactNode;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  canSubmit?: boolean;
  cancelLabel?: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A modal form that is open while mounted. It focuses the element with `data-autofocus`. */
export function Dialog({
  title,
  subtitle,
  size = 'medium',
  isDirty = false,
  mutation,
  summary,
  submitLabel,
  submitVariant = 'primary',
  canSubmit = true,
  cancelLabel = i18n.t('cancel'),
  onSubmit,
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const isSaving = useIsMutating() > 0;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    // A toast would be inert behind the backdrop.
    dismissToast();
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    // Closing before the element is removed returns the focus to the opener.
    return () => dialog?.close();
  }, []);

  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault();
  });

  function requestClose(event: SyntheticEvent): void {
    event.preventDefault();
    // Closing during a save would hide its failure.
    if (isSaving) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <dialog
        ref={dialogRef}
        aria-labelledby={titleId}
        onCancel={requestClose}
        // Browsers do not let `cancel` be prevented twice in a row.
        onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
        className={clsx(
          'max-h-[calc(100dvh-2rem)] max-w-[calc(100vw-2rem)] overflow-hidden rounded-sheet border-2 border-outline bg-background text-foreground shadow-2xl backdrop:bg-black/60 open:flex',
          SIZE_CLASSES[size],
        )}
      >
        <Form className="flex min-w-0 flex-1 flex-col" onSubmit={onSubmit}>
          <div className="flex items-center gap-3 border-b border-divider py-3 pl-5 pr-3">
            <div className="min-w-0 flex-1">
              <h2 id={titleId} className="break-words text-heading font-semibold">
                {title}
              </h2>
              {subtitle && <p className="hint">{subtitle}</p>}
            </div>
            <IconButton icon={IoClose} label={i18n.t('close')} onClick={requestClose} />
          </div>
          <div className="relative flex min-h-0 flex-1 flex-col gap-3 overflow-y-auto px-5 py-4">
            {children}
          </div>
          <div className="flex flex-col gap-3 border-t border-divider bg-surface px-5 py-3">
            <ErrorBanner error={mutation?.error} />
            <div className="flex items-center gap-2">
              <p aria-live="polite" className="hint min-w-0 flex-1">
                {summary}
              </p>
              <Button onClick={requestClose}>{cancelLabel}</Button>
              <Button
                type="submit"
                variant={submitVariant}
                disabled={!canSubmit}
                isLoading={mutation?.isPending}
              >
                {submitLabel}
              </Button>
            </div>
          </div>
        </Form>
      </dialog>
      {isConfirmingDiscard && (
        <Dialog
          size="small"
          title={i18n.t('discard.title')}
          cancelLabel={i18n.t('discard.cancel')}
          submitLabel={i18n.t('discard.confirm')}
          submitVariant="danger"
          onSubmit={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        >
          <p className="text-muted">{i18n.t('discard.message')}</p>
        </Dialog>
      )}
    </>
  );
}
