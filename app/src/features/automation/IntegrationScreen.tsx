import type { IntegrationToken } from '@eavelight/api';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  Banner,
  BarHeader,
  Button,
  EmptyState,
  NumberedSteps,
  QueryFallback,
  Screen,
  SectionCard,
  StaleDataBanner,
  useAsyncAction,
  useBackConfirmation,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetwork, usePermission, useSyncEngine } from '../../sync';
import { OwnerOnlyScreen } from '../settings/OwnerOnlyScreen';
import { INTEGRATION_ICONS } from './describeIntegration';
import { IftttRequestForm } from './IftttRequestForm';
import { LinkCard } from './LinkCard';
import { useCacheIntegration, useIntegrations } from './useIntegrations';
import { VoiceRequestForm } from './VoiceRequestForm';

const REQUEST_FORMS = { ifttt: IftttRequestForm, voice: VoiceRequestForm };

/** A token exists only in this state, so it is gone once the screen closes. */
interface VisibleToken {
  integrationId: string;
  token: string;
  isCopied: boolean;
}

function useUncopiedUrlGuard(isEnabled: boolean): void {
  const { t } = useTranslation('automation', { keyPrefix: 'link' });
  useBackConfirmation(isEnabled, {
    title: t('leaveTitle'),
    message: t('leaveMessage'),
    confirmLabel: t('leave'),
    cancelLabel: t('stay'),
  });
}

export function IntegrationScreen({ route, navigation }: ScreenProps<'Integration'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation('automation');
  const { api, createId } = useSyncEngine();
  const network = useNetwork();
  const canManage = usePermission('manage');
  const query = useIntegrations();
  const cacheIntegration = useCacheIntegration();
  const [issuedToken, setIssuedToken] = useState<VisibleToken | null>(null);
  const integrations = query.data?.filter((integration) => integration.kind === kind);
  const visibleToken = integrations?.some(({ id }) => id === issuedToken?.integrationId)
    ? issuedToken
    : null;
  useUncopiedUrlGuard(canManage && visibleToken?.isCopied === false);

  function showToken({ integration, token }: IntegrationToken): void {
    cacheIntegration(integration.id, integration);
    setIssuedToken({ integrationId: integration.id, token, isCopied: false });
  }

  const creation = useAsyncAction(async () =>
    showToken(await api.createIntegration(network.id, { id: createId(), kind })),
  );
  const header = <BarHeader title={t(`${kind}.title`)} subtitle={network.name} />;
  const gatewayBanner = !network.gateway && (
    <Banner
      tone="info"
      icon="hardware-chip"
      message={t('gateway.missing')}
      action={{ label: t('gateway.setUp'), onPress: () => navigation.navigate('PairGateway') }}
    />
  );

  if (!canManage) return <OwnerOnlyScreen title={t(`${kind}.title`)} />;
  if (!integrations) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (integrations.length === 0) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            icon="link"
            label={t('link.create')}
            isLoading={creation.isRunning}
            onPress={creation.run}
          />
        }
      >
        {gatewayBanner}
        <EmptyState
          icon={INTEGRATION_ICONS[kind]}
          title={t(`${kind}.introTitle`)}
          message={t(`${kind}.introMessage`)}
        />
      </Screen>
    );
  }

  const RequestForm = REQUEST_FORMS[kind];
  const stepsKey =
    kind === 'voice' && Platform.OS === 'ios' ? 'voice.siriSteps' : (`${kind}.steps` as const);
  return (
    <Screen header={header}>
      <StaleDataBanner query={query} />
      {gatewayBanner}
      {integrations.map((integration) => (
        <LinkCard
          key={integration.id}
          integration={integration}
          token={integration.id === visibleToken?.integrationId ? visibleToken.token : null}
          onTokenIssued={showToken}
          onUrlCopied={() => setIssuedToken((current) => current && { ...current, isCopied: true })}
        />
      ))}
      <SectionCard icon="color-wand" title={t('request.title')}>
        <RequestForm token={visibleToken?.token ?? null} />
      </SectionCard>
      <SectionCard icon="list" title={t(`${kind}.stepsTitle`)}>
        <NumberedSteps steps={t(stepsKey, { returnObjects: true })} />
      </SectionCard>
    </Screen>
  );
}
