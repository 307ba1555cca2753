import type { Device, Group } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard, TruncatedList } from '../../components';
import { TargetPowerButton, TargetSlider } from './TargetControls';

export function FansCard({ group, fans }: { group: Group; fans: readonly Device[] }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <SectionCard icon="aperture" title={t('fans')}>
      <TruncatedList
        title={t('fans')}
        searchLabel={t('group.search')}
        items={fans}
        renderItem={({ id, name }) => (
          <ListRow
            title={name}
            trailing={<TargetPowerButton target={{ kind: 'device', id }} name={name} />}
          />
        )}
      />
      <TargetSlider target={{ kind: 'group', id: group.id }} name={group.name} field="fanSpeed" />
    </SectionCard>
  );
}
