import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BrowserRouter, Navigate, Route, Routes } from 'react-router';

import { CrashState, NotFoundState } from './components';
import { queryClient, useSession } from './data';
import { ActivityPage } from './features/activity/ActivityPage';
import { SignInPage } from './features/auth/SignInPage';
import { CalendarPage } from './features/calendar/CalendarPage';
import { DevicesPage } from './features/devices/DevicesPage';
import { EffectsPage } from './features/effects/EffectsPage';
import { LightsPage } from './features/lights/LightsPage';
import { OverviewPage } from './features/overview/OverviewPage';
import { SchedulesPage } from './features/schedules/SchedulesPage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { NetworkLayout } from './layout/NetworkLayout';

function ConsoleRoutes(): ReactElement {
  const session = useSession((state) => state.session);
  if (!session) return <SignInPage />;
  return (
    <Routes key={session.token}>
      <Route element={<ConsoleLayout session={session} />}>
        <Route index element={<OverviewPage />} />
        <Route path="lights" element={<LightsPage />} />
        <Route path="networks/:networkId" element={<NetworkLayout />}>
          <Route index element={<Navigate to="devices" replace />} />
          <Route path="devices" element={<DevicesPage />} />
          <Route path="schedules" element={<SchedulesPage />} />
          <Route path="calendar" element={<CalendarPage />} />
          <Route path="effects" element={<EffectsPage />} />
          <Route path="activity" element={<ActivityPage />} />
        </Route>
        <Route path="*" element={<NotFoundState />} />
      </Route>
    </Routes>
  );
}

export function App(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashState}>
      <QueryClientProvider client={queryClient}>
        {/* Filters are stored in the URL, and a transition would let one overwrite the previous. */}
        <BrowserRouter basename="/console/" useTransitions={false}>
          <ConsoleRoutes />
        </BrowserRouter>
      </QueryClientProvider>
    </ErrorBoundary>
  );
}
