import { hasCoordinates } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, SectionCard, useSheet } from '../../components';
import { useOfflineDeviceCount } from '../../control';
import { useNetwork, useSyncState } from '../../sync';
import { SyncSheet } from '../networks/SyncSheet';

function CheckRow({
  isPassed,
  onPress,
  ...rowProps
}: ComponentProps<typeof ListRow> & { isPassed: boolean }): ReactElement {
  const icon = (
    <Icon
      size={24}
      name={isPassed ? 'checkmark-circle' : 'alert-circle'}
      color={isPassed ? 'success' : 'warning'}
    />
  );
  return <ListRow {...rowProps} leading={icon} onPress={isPassed ? undefined : onPress} />;
}

function UploadCheckRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'handover' });
  const network = useNetwork();
  const isOnline = useSyncState((state) => state.isOnline);
  const pendingEditCount = useSyncState((state) => state.pendingEditCount);
  const rejectedEditCount = useSyncState(
    (state) => state.notices.filter(({ networkId }) => networkId === network.id).length,
  );

  function describeProblem(): { title: string; subtitle: string } | null {
    if (pendingEditCount > 0) {
      return {
        title: t('waiting', { count: pendingEditCount }),
        subtitle: t(isOnline ? 'waitingDetail' : 'offlineDetail'),
      };
    }
    if (!isOnline) return { title: t('offline'), subtitle: t('offlineDetail') };
    if (rejectedEditCount === 0) return null;
    return { title: t('rejected', { count: rejectedEditCount }), subtitle: t('rejectedDetail') };
  }

  const problem = describeProblem();
  return <CheckRow isPassed={!problem} title={t('uploaded')} {...problem} onPress={onPress} />;
}

/** What an installer should know before leaving the site. */
export function HandoverChecks(): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'handover' });
  const navigation = useNavigation();
  const network = useNetwork();
  const offlineCount = useOfflineDeviceCount({ kind: 'network' });
  const { sheetProps, openSheet } = useSheet();
  const hasLocation = hasCoordinates(network);
  return (
    <SectionCard icon="clipboard" title={t('checksTitle')}>
      <UploadCheckRow onPress={openSheet} />
      <CheckRow
        isPassed={network.deviceCount > 0 && offlineCount === 0}
        title={
          offlineCount > 0
            ? t('devicesOffline', { count: offlineCount })
            : t('devicesReady', { count: network.deviceCount })
        }
        onPress={() => navigation.navigate('Devices')}
      />
      <CheckRow
        isPassed={hasLocation}
        title={t(hasLocation ? 'locationSet' : 'locationMissing')}
        subtitle={hasLocation ? undefined : t('locationDetail')}
        onPress={() => navigation.navigate('Location')}
      />
      <SyncSheet isOpen={sheetProps.isOpen} onClose={sheetProps.onClose} />
    </SectionCard>
  );
}
