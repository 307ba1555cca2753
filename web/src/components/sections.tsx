import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface PageHeaderProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, children }: PageHeaderProps): ReactElement {
  return (
    <header className="mb-1 flex items-center gap-4">
      <title>{`${title} · Eavelight`}</title>
      <div className="min-w-0 flex-1">
        <h1 className="truncate text-title font-bold">{title}</h1>
        <p className="hint mt-0.5">{subtitle}</p>
      </div>
      {children}
    </header>
  );
}

interface SectionCardProps {
  icon: IconType;
  title: string;
  trailing?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function SectionCard({
  icon: Icon,
  title,
  trailing,
  className,
  children,
}: SectionCardProps): ReactElement {
  return (
    <section aria-label={title} className={clsx('card flex min-w-0 flex-col gap-3 p-4', className)}>
      <div className="flex h-6 shrink-0 items-center gap-2.5">
        <Icon aria-hidden size={19} />
        <h2 className="min-w-0 flex-1 truncate text-subheading font-semibold">{title}</h2>
        {trailing}
      </div>
      {children}
    </section>
  );
}
