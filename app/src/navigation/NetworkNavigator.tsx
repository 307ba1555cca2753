import type { ReactElement } from 'react';

import { ScreenNoticeContext } from '../components';
import { EffectConflictPrompt } from '../features/effects/EffectConflictPrompt';
import { UnsentCommandBanner } from '../features/home/UnsentCommandBanner';
import { NetworkLoadingScreen } from '../features/networks/NetworkLoadingScreen';
import { SceneLimitPrompt } from '../features/scenes/SceneLimitPrompt';
import { NetworkProvider, useSyncState } from '../sync';
import { networkScreens } from './networkScreens';
import type { ScreenProps } from './paramLists';
import { ScreenStack } from './ScreenStack';

const SCREEN_NOTICE = <UnsentCommandBanner />;

export function NetworkNavigator({ route }: ScreenProps<'Network'>): ReactElement {
  const { networkId } = route.params;
  // ControlProvider follows `lastNetworkId`, which NetworkProvider sets after it has mounted.
  const isControlled = useSyncState((state) => state.lastNetworkId === networkId);
  const loadingScreen = <NetworkLoadingScreen networkId={networkId} />;
  return (
    <NetworkProvider key={networkId} networkId={networkId} fallback={loadingScreen}>
      {isControlled ? (
        <ScreenNoticeContext value={SCREEN_NOTICE}>
          <ScreenStack screens={networkScreens} />
          <SceneLimitPrompt />
          <EffectConflictPrompt />
        </ScreenNoticeContext>
      ) : (
        loadingScreen
      )}
    </NetworkProvider>
  );
}
