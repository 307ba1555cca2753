import { getErrorMessage, i18n } from '@eavelight/core/text';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCloudOfflineOutline,
  IoCompassOutline,
  IoRefresh,
  IoSearch,
  IoWarningOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';

import { Button, Spinner } from './Button';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className="m-auto flex max-w-md flex-col items-center gap-1.5 px-4 py-8 text-center">
      <span className="mb-2 grid size-16 place-items-center rounded-full border-2 border-outline bg-preview text-amber-300">
        <Icon aria-hidden size={28} className="drop-shadow-[0_0_10px_#f59e0b]" />
      </span>
      <p className="text-heading font-semibold [overflow-wrap:anywhere]">{title}</p>
      {message && <p className="hint">{message}</p>}
      {children && <div className="mt-3 flex gap-2">{children}</div>}
    </div>
  );
}

export function NoMatches({ query }: { query: string }): ReactElement {
  return <EmptyState icon={IoSearch} title={i18n.t('noMatches', { query })} />;
}

export function LoadingState({ children }: { children?: ReactNode }): ReactElement {
  return (
    <div className="m-auto flex w-72 max-w-full flex-col items-center gap-3 py-12">
      <p role="status" className="flex items-center gap-3 text-muted">
        <Spinner />
        {i18n.t('loading')}
      </p>
      {children}
    </div>
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => Promise<unknown> };
  /** Shown below the loading message. */
  children?: ReactNode;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, children }: QueryFallbackProps): ReactElement {
  if (!query.error) return <LoadingState>{children}</LoadingState>;
  return (
    <EmptyState
      icon={IoCloudOfflineOutline}
      title="This didn’t load"
      message={getErrorMessage(query.error)}
    >
      <Button variant="primary" icon={IoRefresh} onClick={() => void query.refetch()}>
        {i18n.t('tryAgain')}
      </Button>
    </EmptyState>
  );
}

export function NotFoundState(): ReactElement {
  return (
    <>
      <h1 className="sr-only">Not found</h1>
      <EmptyState
        icon={IoCompassOutline}
        title="There’s nothing here"
        message={getErrorMessage('not_found')}
      >
        <Link to="/" className="font-semibold text-link hover:underline">
          Go to the overview
        </Link>
      </EmptyState>
    </>
  );
}

export function CrashState(): ReactElement {
  return (
    <main className="flex h-dvh">
      <EmptyState
        icon={IoWarningOutline}
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
      >
        <Button variant="primary" icon={IoRefresh} onClick={() => window.location.reload()}>
          Reload
        </Button>
        <Button onClick={() => window.location.assign('/console/')}>Go to the overview</Button>
      </EmptyState>
    </main>
  );
}
