import type { Gateway } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, FieldRow, StatusDot, Text, useCurrentTime } from '../../components';
import { formatTimeAgo } from '../../i18n';
import { useSyncState } from '../../sync';

const CONNECTION_TONES = {
  connected: 'success',
  disconnected: 'danger',
  unknown: 'neutral',
} as const;

interface ConnectionTileProps {
  connection: 'internet' | 'lights';
  isKnown: boolean;
  isConnected: boolean;
}

function ConnectionTile({ connection, isKnown, isConnected }: ConnectionTileProps): ReactElement {
  const { t } = useTranslation('gateway', { keyPrefix: connection });
  const knownState = isConnected ? 'connected' : 'disconnected';
  const state = isKnown ? knownState : 'unknown';
  return (
    <View
      accessible
      aria-label={`${t('label')}: ${t(state)}`}
      className="gap-0.5 rounded-tile bg-inset px-3 py-2"
    >
      <Text weight="semibold">{t('label')}</Text>
      <StatusDot label={t(state)} tone={CONNECTION_TONES[state]} />
    </View>
  );
}

/** The gateway's two connections, with advice when one of them is down. */
export function GatewayStatus({ gateway }: { gateway: Gateway }): ReactElement {
  const { t } = useTranslation('gateway', { keyPrefix: 'advice' });
  const isPhoneOnline = useSyncState((state) => state.isOnline);
  const { isOnline, isMeshConnected, lastSeenAt } = gateway;
  useCurrentTime(); // Renders periodically, which updates the relative time.

  function getAdvice(): string | null {
    if (!isPhoneOnline) return t('phoneOffline');
    if (isOnline) return isMeshConnected ? null : t('outOfRange');
    return lastSeenAt ? t('offline', { timeAgo: formatTimeAgo(lastSeenAt) }) : t('neverSeen');
  }

  const isStatusKnown = isPhoneOnline && (isOnline || lastSeenAt !== null);
  const advice = getAdvice();
  return (
    <>
      <FieldRow>
        <ConnectionTile connection="internet" isKnown={isStatusKnown} isConnected={isOnline} />
        <ConnectionTile
          connection="lights"
          isKnown={isPhoneOnline && isOnline}
          isConnected={isMeshConnected}
        />
      </FieldRow>
      {advice && <Banner tone={isStatusKnown ? 'warning' : 'info'} message={advice} />}
    </>
  );
}
