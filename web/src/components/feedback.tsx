import { getErrorMessage, type Tone } from '@eavelight/core/text';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCheckmarkCircle, IoInformationCircle, IoWarning } from 'react-icons/io5';

export const TONES = {
  neutral: {
    fillClass: 'bg-inset text-foreground',
    dotClass: 'bg-neutral-solid',
    icon: IoInformationCircle,
  },
  info: { fillClass: 'bg-link-fill text-link', dotClass: 'bg-accent', icon: IoInformationCircle },
  success: {
    fillClass: 'bg-success-fill text-success',
    dotClass: 'bg-success-solid',
    icon: IoCheckmarkCircle,
  },
  warning: { fillClass: 'bg-warning-fill text-warning', dotClass: 'bg-amber-500', icon: IoWarning },
  danger: {
    fillClass: 'bg-danger-fill text-danger',
    dotClass: 'bg-danger-solid',
    icon: IoAlertCircle,
  },
};

export interface StatusLabel {
  tone: Tone;
  label: string;
}

export function Badge({
  tone,
  label,
  description = label,
}: StatusLabel & { description?: string }): ReactElement {
  return (
    <span
      title={description}
      className={clsx(
        'inline-block max-w-full truncate rounded-full px-2.5 py-1 align-middle text-xs font-semibold',
        TONES[tone].fillClass,
      )}
    >
      {label}
    </span>
  );
}

export function StatusDot({ tone, label }: StatusLabel): ReactElement {
  return (
    <span className="inline-flex items-center gap-2 whitespace-nowrap text-secondary">
      <span className={clsx('size-2 shrink-0 rounded-full', TONES[tone].dotClass)} />
      {label}
    </span>
  );
}

export function IconAvatar({ tone, icon: Icon }: { tone: Tone; icon: IconType }): ReactElement {
  return (
    <span
      className={clsx(
        'grid size-9 shrink-0 place-items-center rounded-full',
        TONES[tone].fillClass,
      )}
    >
      <Icon aria-hidden size={18} />
    </span>
  );
}

interface BannerProps {
  tone: Tone;
  icon?: IconType;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Banner({
  tone,
  icon: Icon = TONES[tone].icon,
  trailing,
  children,
}: BannerProps): ReactElement {
  return (
    <div
      className={clsx(
        'flex shrink-0 flex-wrap items-center gap-x-3 gap-y-1 rounded-card px-3.5 py-2.5 text-secondary',
        TONES[tone].fillClass,
      )}
    >
      <Icon aria-hidden size={18} />
      <p
        role={tone === 'danger' ? 'alert' : 'status'}
        className="min-w-0 flex-1 basis-40 break-words"
      >
        {children}
      </p>
      {trailing}
    </div>
  );
}

export function ErrorBanner({ error }: { error: Error | null | undefined }): ReactElement | null {
  return error ? <Banner tone="danger">{getErrorMessage(error)}</Banner> : null;
}

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  maximum,
  tone = 'info',
}: ProgressBarProps): ReactElement {
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={value}
      aria-valuemax={maximum}
      className="h-1.5 w-full overflow-hidden rounded-full bg-track"
    >
      <div
        className={clsx('h-full rounded-full motion-safe:transition-[width]', TONES[tone].dotClass)}
        style={{ width: `${maximum > 0 ? (100 * value) / maximum : 0}%` }}
      />
    </div>
  );
}
