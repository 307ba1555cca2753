import type { Integration, IntegrationToken } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  confirmAction,
  CopyField,
  FieldRow,
  ListRow,
  SectionCard,
  showToast,
  StatusDot,
  Switch,
  useAsyncAction,
} from '../../components';
import { useServices } from '../../services';
import { useApi } from '../../sync';
import { describeIntegration } from './describeIntegration';
import { useCacheIntegration } from './useIntegrations';

interface LinkCardProps {
  integration: Integration;
  /** Null unless the token was issued while this screen was open. */
  token: string | null;
  onTokenIssued: (issuedToken: IntegrationToken) => void;
  onUrlCopied: () => void;
}

export function LinkCard({
  integration,
  token,
  onTokenIssued,
  onUrlCopied,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'link' });
  const { apiUrl } = useServices();
  const api = useApi();
  const cacheIntegration = useCacheIntegration();
  const { id, networkId, kind, tokenRef } = integration;

  const toggle = useAsyncAction(async (enabled: boolean) => {
    // The server disables a link when a person who saw its token is removed.
    const needsConfirmation = enabled && !token;
    const confirmation = {
      title: t('enableTitle'),
      message: t('enableMessage'),
      confirmLabel: t('enableConfirm'),
      isDestructive: false,
    };
    if (needsConfirmation && !(await confirmAction(confirmation))) return;
    await api.updateIntegration(networkId, id, { enabled });
    cacheIntegration(id, { ...integration, enabled });
  });

  const replacement = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('replaceConfirm'),
    });
    if (isConfirmed) onTokenIssued(await api.replaceIntegrationToken(networkId, id));
  });

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
    });
    if (!isConfirmed) return;
    await api.deleteIntegration(networkId, id);
    cacheIntegration(id, null);
    showToast({ message: t('deleted') });
  });

  const isBusy = toggle.isRunning || replacement.isRunning || deletion.isRunning;
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: isBusy,
  } as const;
  return (
    <SectionCard
      icon="link"
      title={t('title')}
      trailing={
        <Switch
          label={t('toggle')}
          isChecked={integration.enabled}
          isDisabled={isBusy}
          onChange={toggle.run}
        />
      }
    >
      <StatusDot
        tone={integration.enabled ? 'success' : 'neutral'}
        label={describeIntegration(integration)}
      />
      {token ? (
        <>
          <CopyField
            label={t('url')}
            copyLabel={t('copyUrl')}
            value={`${apiUrl}/hooks/${kind}/${token}`}
            onCopy={onUrlCopied}
          />
          <Banner icon="eye" message={t('shownOnce')} />
        </>
      ) : (
        <ListRow
          icon="eye-off"
          title={t('hiddenTitle', { tokenRef })}
          subtitle={t('hiddenDetail')}
        />
      )}
      <FieldRow>
        <Button {...buttonProps} label={t('replace')} onPress={replacement.run} />
        <Button {...buttonProps} label={t('delete')} onPress={deletion.run} />
      </FieldRow>
    </SectionCard>
  );
}
