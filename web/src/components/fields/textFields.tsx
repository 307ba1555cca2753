import { clsx } from 'clsx';
import {
  type ComponentProps,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  useId,
} from 'react';
import { IoChevronDown, IoSearch } from 'react-icons/io5';

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  children: (controlProps: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <p role="alert" className="text-secondary text-danger">
      {message}
    </p>
  ) : null;
}

function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: FieldFrameProps): ReactElement {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className={clsx('flex min-w-0 flex-col gap-1', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'hint'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': descriptionId })}
      <div id={descriptionId} className="hint empty:hidden">
        {error ? <FieldError message={error} /> : hint}
      </div>
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  className,
  ...inputProps
}: Omit<FieldProps, 'isLabelHidden'> & ComponentProps<'input'>): ReactElement {
  return (
    <FieldFrame {...{ label, hint, error, className }}>
      {(controlProps) => (
        <input autoComplete="off" className="input" {...controlProps} {...inputProps} />
      )}
    </FieldFrame>
  );
}

export function SelectField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ...selectProps
}: FieldProps & ComponentProps<'select'>): ReactElement {
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, className }}>
      {(controlProps) => (
        <div className="relative flex items-center">
          <select
            className="input cursor-pointer appearance-none truncate pr-8 text-secondary font-semibold"
            {...controlProps}
            {...selectProps}
          />
          <IoChevronDown
            aria-hidden
            className="pointer-events-none absolute right-2.5 text-muted"
          />
        </div>
      )}
    </FieldFrame>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  className?: string;
  'data-autofocus'?: boolean;
  onChange: (value: string) => void;
  onEnter?: () => void;
}

export function SearchField({
  label,
  value,
  className,
  onChange,
  onEnter,
  ...inputProps
}: SearchFieldProps): ReactElement {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    // Enter would submit the enclosing form.
    event.preventDefault();
    onEnter?.();
  }

  return (
    <div className={clsx('relative flex min-w-0 items-center', className)}>
      <IoSearch aria-hidden className="pointer-events-none absolute left-3 text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={handleKeyDown}
        className="input pl-9 text-secondary"
        {...inputProps}
      />
    </div>
  );
}
