import type { Group } from '@eavelight/api';
import { getMemberGroups } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard } from '../../components';
import { useRecords } from '../../sync';
import { EditMembersButton } from './EditMembersButton';
import { TruncatedList } from './TruncatedList';

interface ZoneGroupsCardProps {
  zone: Group;
  onSelect: (group: Group) => void;
}

export function ZoneGroupsCard({ zone, onSelect }: ZoneGroupsCardProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const groups = useRecords((records) => getMemberGroups(records, zone));
  return (
    <SectionCard
      icon="layers"
      title={t('groups')}
      detail={t('groupCount', { count: groups.length })}
      isCollapsible
    >
      <TruncatedList
        title={t('groups')}
        searchLabel={t('zone.search')}
        items={groups}
        renderItem={(group, onPress) => (
          <ListRow
            icon="grid"
            title={group.name}
            value={t('common:deviceCount', { count: group.deviceIds.length })}
            onPress={onPress}
          />
        )}
        onSelect={onSelect}
      />
      <EditMembersButton group={zone} />
    </SectionCard>
  );
}
