import type { NetworkOverview, User } from '@eavelight/api';
import { getInitials } from '@eavelight/core/text';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { IoBulb, IoGrid, IoLogOutOutline } from 'react-icons/io5';
import { NavLink } from 'react-router';

import { IconButton, TONES, useCurrentTime, Wordmark } from '../components';
import { overviewQuery, signOut } from '../data';
import { getAlerts } from '../features/overview/alerts';
import { ThemeSwitch } from './ThemeSwitch';

interface SidebarLinkProps {
  to: string;
  label: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

function SidebarLink({ to, label, leading, trailing }: SidebarLinkProps): ReactElement {
  return (
    <NavLink
      to={to}
      end={to === '/'}
      title={label}
      className="relative flex h-control shrink-0 items-center gap-2.5 rounded-tile px-2 text-secondary font-semibold -outline-offset-2 hover:bg-inset aria-[current=page]:bg-link-fill aria-[current=page]:text-link max-lg:justify-center"
    >
      <span aria-hidden className="grid size-7 shrink-0 place-items-center">
        {leading}
      </span>
      <span className="flex-1 truncate max-lg:sr-only">{label}</span>
      {trailing}
    </NavLink>
  );
}

function NetworkLink({ overview, now }: { overview: NetworkOverview; now: number }): ReactElement {
  const { id, name } = overview.network;
  const [mostSevereAlert] = getAlerts([overview], now);
  return (
    <SidebarLink
      to={`/networks/${id}`}
      label={name}
      leading={
        <span className="grid size-full place-items-center rounded-tile bg-preview text-caption text-amber-200">
          {getInitials(name)}
        </span>
      }
      trailing={
        mostSevereAlert && (
          <span
            role="img"
            aria-label="Needs attention"
            className={clsx(
              'right-1 top-1 size-2 shrink-0 rounded-full max-lg:absolute',
              TONES[mostSevereAlert.tone].dotClass,
            )}
          />
        )
      }
    />
  );
}

export function Sidebar({ user }: { user: User }): ReactElement {
  const { data: overviews = [] } = useQuery(overviewQuery);
  const now = useCurrentTime();
  return (
    <nav
      aria-label="Console"
      className="flex w-[4.5rem] shrink-0 flex-col gap-1 border-r-2 border-outline bg-surface p-3 lg:w-60"
    >
      <div className="flex items-center gap-2 px-2 pb-4 pt-3 max-lg:hidden">
        <Wordmark className="h-7" />
        <span className="rounded-full bg-inset px-2 py-1 text-caption font-semibold">Console</span>
      </div>
      <SidebarLink to="/" label="Overview" leading={<IoGrid size={18} />} />
      <SidebarLink to="/lights" label="Lights" leading={<IoBulb size={19} />} />
      <p className="mt-2 border-t border-divider px-2 pb-1 pt-2 text-caption font-semibold uppercase tracking-wider text-muted lg:pt-4">
        {overviews.length > 0 && <span className="max-lg:sr-only">Networks</span>}
      </p>
      <div className="flex min-h-0 flex-1 flex-col gap-0.5 overflow-y-auto [scrollbar-width:thin]">
        {overviews.map((overview) => (
          <NetworkLink key={overview.network.id} overview={overview} now={now} />
        ))}
      </div>
      <ThemeSwitch />
      <div className="mt-2 flex items-center justify-center">
        <div className="min-w-0 flex-1 pl-2 max-lg:hidden">
          <p className="truncate text-secondary font-semibold">{user.displayName}</p>
          <p className="truncate text-xs text-muted">{user.email}</p>
        </div>
        <IconButton icon={IoLogOutOutline} label="Sign out" onClick={() => void signOut()} />
      </div>
    </nav>
  );
}
