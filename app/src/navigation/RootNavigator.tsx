import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlProvider } from '../control';
import { authScreens } from '../features/auth/routes';
import { networksScreens } from '../features/networks/routes';
import { settingsScreens } from '../features/settings/routes';
import { useSyncState } from '../sync';
import { useTheme } from '../theme';
import { NetworkNavigator } from './NetworkNavigator';
import { ScreenStack } from './ScreenStack';
import { accountDeletionScreens } from '../features/deletion/routes';
import { NotificationListener } from '../features/notifications/NotificationListener';
import { notificationsScreens } from '../features/notifications/routes';
import { PhotoCacheCleaner } from '../features/photo/PhotoCacheCleaner';

const signedInScreens = {
  ...networksScreens,
  ...accountDeletionScreens,
  ...notificationsScreens,
  ...settingsScreens,
  Network: NetworkNavigator,
};

function getInitialState(networkId: string | null): InitialState | undefined {
  if (!networkId) return undefined;
  return { routes: [{ name: 'Networks' }, { name: 'Network', params: { networkId } }] };
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.outline,
        notification: colors['danger-solid'],
      },
    }),
    [colors, colorScheme],
  );
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const sessionStatus = useSyncState((state) => state.sessionStatus);
  const lastNetworkId = useSyncState((state) => state.lastNetworkId);
  if (sessionStatus === 'loading') return null;

  return (
    <NavigationContainer
      key={sessionStatus}
      theme={theme}
      initialState={getInitialState(lastNetworkId)}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={onReady}
    >
      {sessionStatus === 'signedIn' ? (
        <ControlProvider networkId={lastNetworkId}>
          <ScreenStack screens={signedInScreens} />
          <NotificationListener />
          <PhotoCacheCleaner />
        </ControlProvider>
      ) : (
        <ScreenStack screens={authScreens} />
      )}
    </NavigationContainer>
  );
}
