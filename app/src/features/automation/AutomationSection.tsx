import type { IntegrationKind } from '@eavelight/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard } from '../../components';
import { describeIntegration, INTEGRATION_ICONS } from './describeIntegration';
import { useIntegrations } from './useIntegrations';

const KINDS: readonly IntegrationKind[] = ['voice', 'ifttt'];

export function AutomationSection(): ReactElement {
  const { t } = useTranslation('automation');
  const navigation = useNavigation();
  const { data: integrations = [] } = useIntegrations();

  function getSubtitle(kind: IntegrationKind): string {
    const matches = integrations.filter((integration) => integration.kind === kind);
    const integration = matches.find(({ enabled }) => enabled) ?? matches[0];
    return integration ? describeIntegration(integration) : t(`${kind}.hint`);
  }

  return (
    <SectionCard icon="flash" title={t('title')}>
      {KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={INTEGRATION_ICONS[kind]}
          title={t(`${kind}.title`)}
          subtitle={getSubtitle(kind)}
          onPress={() => navigation.navigate('Integration', { kind })}
        />
      ))}
    </SectionCard>
  );
}
