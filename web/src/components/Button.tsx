import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import type { IconType } from 'react-icons';

const VARIANT_CLASSES = {
  primary: 'border-outline bg-primary text-on-solid enabled:hover:brightness-90',
  secondary: 'border-outline bg-surface enabled:hover:bg-inset',
  danger: 'border-outline bg-danger-solid text-on-solid enabled:hover:brightness-90',
  link: 'border-transparent text-link enabled:hover:underline',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconType;
  isLoading?: boolean;
}

export function Spinner(): ReactElement {
  return (
    <span
      aria-hidden
      className="size-4 shrink-0 rounded-full border-2 border-current border-r-transparent motion-safe:animate-spin"
    />
  );
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isLoading = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      // Unlike `disabled`, this keeps the keyboard focus on the button.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      className={clsx(
        'inline-flex h-control shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-card border-2 px-3.5 text-secondary font-semibold enabled:active:translate-y-px disabled:cursor-not-allowed disabled:opacity-50',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      {isLoading ? <Spinner /> : Icon && <Icon aria-hidden size={17} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
}

export function IconButton({ icon: Icon, label, ...props }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="grid size-control shrink-0 place-items-center rounded-full text-muted enabled:hover:bg-track enabled:hover:text-foreground enabled:active:translate-y-px disabled:opacity-40"
      {...props}
    >
      <Icon aria-hidden size={19} />
    </button>
  );
}
