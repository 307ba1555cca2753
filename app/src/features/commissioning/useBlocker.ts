import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, runWithErrorToast, showToast } from '../../components';
import { useBluetooth } from '../../control';
import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services';
import { useNetworkState, usePermission, useSyncEngine, useSyncState } from '../../sync';

const BLOCKER_ICONS = {
  notAllowed: 'lock-closed-outline',
  permissionRequired: 'bluetooth',
  permissionDenied: 'bluetooth',
  poweredOff: 'bluetooth',
  locationOff: 'location-outline',
  unsupported: 'phone-portrait-outline',
  remoteOnly: 'phone-portrait-outline',
  noAddresses: 'cloud-offline-outline',
} as const;

type BlockerReason = keyof typeof BLOCKER_ICONS;

export interface Blocker {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function useBlockerReason(): BlockerReason | null {
  const canCommission = usePermission('commission');
  const { state } = useBluetooth();
  const isOnline = useSyncState((syncState) => syncState.isOnline);
  const isRemoteOnly = useNetworkState((networkState) => networkState.isRemoteOnly);
  const hasCredentials = useNetworkState(({ keys, lease }) => keys !== null && lease !== null);
  if (!canCommission) return 'notAllowed';
  if (state !== 'ready' && state !== 'unknown') return state;
  if (isRemoteOnly) return 'remoteOnly';
  return hasCredentials || isOnline ? null : 'noAddresses';
}

/** What keeps this phone from commissioning, with its remedy. Requests the permission once. */
export function useBlocker(): Blocker | null {
  const { t } = useTranslation('commissioning', { keyPrefix: 'blockers' });
  const { openSystemSettings } = useServices();
  const engine = useSyncEngine();
  const { requestPermission } = useBluetooth();
  const reason = useBlockerReason();

  const hasRequestedRef = useRef(false);
  useEffect(() => {
    if (reason !== 'permissionRequired' || hasRequestedRef.current) return;
    hasRequestedRef.current = true;
    runWithErrorToast(requestPermission);
  }, [reason, requestPermission]);

  if (reason === null) return null;
  const blocker = {
    icon: BLOCKER_ICONS[reason],
    title: t(`${reason}.title`),
    message: t(`${reason}.message`),
  };
  if (reason === 'notAllowed' || reason === 'unsupported' || reason === 'remoteOnly')
    return blocker;

  const remedies = {
    permissionRequired: requestPermission,
    permissionDenied: () => openSystemSettings('app'),
    poweredOff: () => openSystemSettings('bluetooth'),
    locationOff: () => openSystemSettings('location'),
    noAddresses: async () => {
      if (!(await engine.synchronize()))
        showToast({ tone: 'danger', message: getErrorMessage('unreachable') });
    },
  };
  return {
    ...blocker,
    action: { label: t(`${reason}.action`), onPress: () => runWithErrorToast(remedies[reason]) },
  };
}
