import '../global.css';

import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState, OverlayHost, Screen } from './components';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { type PlatformServices, ServicesContext } from './services';
import { getSyncEngine, SyncProvider } from './sync';
import { FONTS, ThemeProvider } from './theme';

void preventAutoHideAsync();

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState message={t('crash.message')} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function App({ services }: { services: PlatformServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  function handleCrash(): void {
    hideSplashScreen();
    // Reopening a network whose records caused the error would repeat it at every start.
    getSyncEngine(services).setLastNetworkId(null);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
              <ServicesContext value={services}>
                <SyncProvider>
                  {(areFontsLoaded || fontError) && (
                    <ActionSheetProvider>
                      <RootNavigator onReady={hideSplashScreen} />
                    </ActionSheetProvider>
                  )}
                  <OverlayHost />
                </SyncProvider>
              </ServicesContext>
            </ErrorBoundary>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
