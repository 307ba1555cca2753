import type { PairingCode } from '@eavelight/api';
import { format } from 'date-fns';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BarHeader,
  Button,
  Card,
  CodeDisplay,
  CopyField,
  EmptyState,
  formatCode,
  KeepAwake,
  NumberedSteps,
  Screen,
  SectionCard,
  useAsyncAction,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useServices } from '../../services';
import { useApi, useNetwork, usePermission, useSyncState } from '../../sync';
import { OwnerOnlyScreen } from '../settings/OwnerOnlyScreen';
import { GatewayStatus } from './GatewayStatus';
import { buildPairingCommand } from './pairingCommand';

/** Keeps a new code usable on a phone whose clock is ahead of the server's. */
const MIN_DISPLAY_DURATION_MS = 5 * 60_000;

function PairingCodeCard({ code, expiresAt }: PairingCode): ReactElement {
  const { t } = useTranslation('gateway', { keyPrefix: 'pairing' });
  const { apiUrl } = useServices();
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    const durationMs = Math.max(Date.parse(expiresAt) - Date.now(), MIN_DISPLAY_DURATION_MS);
    const timer = setTimeout(() => setIsExpired(true), durationMs);
    return () => clearTimeout(timer);
  }, [expiresAt]);

  if (isExpired) return <Banner icon="time" message={t('expired')} />;
  return (
    <SectionCard icon="hourglass" title={t('waiting')}>
      <KeepAwake />
      <CodeDisplay code={code} caption={t('validity', { time: format(expiresAt, 'p') })} />
      <CopyField
        label={t('command')}
        copyLabel={t('copyCommand')}
        value={buildPairingCommand(apiUrl, formatCode(code))}
      />
    </SectionCard>
  );
}

export function PairGatewayScreen({ navigation }: ScreenProps<'PairGateway'>): ReactElement {
  const { t } = useTranslation(['gateway', 'common']);
  const api = useApi();
  const { id: networkId, name, gateway } = useNetwork();
  const canManage = usePermission('manage');
  const isOnline = useSyncState((state) => state.isOnline);
  const [initialGatewayId] = useState(gateway?.id);
  const [pairingCode, setPairingCode] = useState<PairingCode | null>(null);
  const creation = useAsyncAction(async () =>
    setPairingCode(await api.createPairingCode(networkId)),
  );
  const header = <BarHeader title={t('pair')} subtitle={name} />;

  if (!canManage) return <OwnerOnlyScreen title={t('pair')} />;
  if (gateway && gateway.id !== initialGatewayId) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState icon="checkmark-done" title={t('pairing.doneTitle', { name: gateway.name })}>
          <Card>
            <GatewayStatus gateway={gateway} />
          </Card>
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {!isOnline && <Banner icon="cloud-offline" message={t('pairing.offline')} />}
      <Button
        variant={pairingCode ? 'secondary' : 'primary'}
        label={t(pairingCode ? 'pairing.renew' : 'pairing.create')}
        isDisabled={!isOnline}
        isLoading={creation.isRunning}
        onPress={creation.run}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {gateway && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          message={t('pairing.replaces', { name: gateway.name })}
        />
      )}
      {pairingCode && <PairingCodeCard key={pairingCode.code} {...pairingCode} />}
      <SectionCard icon="hardware-chip" title={t('pairing.stepsTitle')}>
        <NumberedSteps steps={t('pairing.steps', { returnObjects: true })} />
      </SectionCard>
    </Screen>
  );
}
