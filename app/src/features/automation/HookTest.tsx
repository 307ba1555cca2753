import { ApiError, type CommandResult } from '@eavelight/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CopyField, Text } from '../../components';
import { getErrorMessage } from '../../i18n';
import { useRefetchIntegrations } from './useIntegrations';

interface HookTestProps<Body> {
  body: Body;
  token: string | null;
  callHook: (token: string, body: Body) => Promise<CommandResult>;
}

/** Shows a webhook's `body`, and sends it as the automation service would. */
export function HookTest<Body>({ body, token, callHook }: HookTestProps<Body>): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'request' });
  const bodyText = JSON.stringify(body, null, 2);
  const { mutate, data, error, variables, isPending } = useMutation({
    mutationFn: (request: { token: string; bodyText: string }) => callHook(request.token, body),
    onSettled: useRefetchIntegrations(),
  });
  const isResultCurrent = variables?.bodyText === bodyText && variables.token === token;
  const isTokenRefused = error instanceof ApiError && error.code === 'unauthenticated';

  return (
    <>
      <CopyField label={t('body')} copyLabel={t('copyBody')} value={bodyText} />
      {isResultCurrent && data && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t('succeeded', { summary: data.summary ?? '' })}
        />
      )}
      {isResultCurrent && error && (
        <Banner tone="danger" message={isTokenRefused ? t('refused') : getErrorMessage(error)} />
      )}
      {token ? (
        <Button
          isCompact
          icon="play"
          label={t('test')}
          isLoading={isPending}
          onPress={() => mutate({ token, bodyText })}
        />
      ) : (
        <Text variant="secondary" color="muted">
          {t('testUnavailable')}
        </Text>
      )}
    </>
  );
}
