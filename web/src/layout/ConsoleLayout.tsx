import type { SignInResult } from '@eavelight/api';
import { type ReactElement, useEffect, useState } from 'react';
import { IoCloudOffline } from 'react-icons/io5';
import { Outlet } from 'react-router';

import { Banner, ToastHost } from '../components';
import { startLiveUpdates } from '../data';
import { Sidebar } from './Sidebar';

export function ConsoleLayout({ session }: { session: SignInResult }): ReactElement {
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => startLiveUpdates(session.token, setIsConnected), [session.token]);
  return (
    <div className="flex h-dvh min-w-[44rem]">
      <a
        href="#content"
        className="card fixed -top-20 left-3 z-40 px-4 py-2 font-semibold focus:top-3"
      >
        Skip to content
      </a>
      <Sidebar user={session.user} />
      <main
        id="content"
        tabIndex={-1}
        className="relative flex min-w-0 flex-1 flex-col gap-3 overflow-y-auto p-4 !outline-none lg:p-6"
      >
        {!isConnected && (
          <Banner tone="warning" icon={IoCloudOffline}>
            <b>Can’t reach Eavelight.</b> This page may be out of date, and changes can’t be saved.
            Your lights keep their schedules. Reconnecting…
          </Banner>
        )}
        <Outlet />
        <ToastHost />
      </main>
    </div>
  );
}
