import type { Group } from '@eavelight/api';
import { getMemberGroups } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionCard, TruncatedList } from '../../components';
import { useRecords } from '../../sync';
import { EditMembersButton } from './EditMembersButton';
import { useGroupDescription } from './useGroupDescription';

function MemberGroupRow({ group, onPress }: { group: Group; onPress: () => void }): ReactElement {
  const description = useGroupDescription(group.id);
  return <ListRow icon="grid" title={group.name} subtitle={description} onPress={onPress} />;
}

interface ZoneGroupsCardProps {
  zone: Group;
  onSelect: (group: Group) => void;
}

export function ZoneGroupsCard({ zone, onSelect }: ZoneGroupsCardProps): ReactElement {
  const { t } = useTranslation('groups');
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
        renderItem={(group, onPress) => <MemberGroupRow group={group} onPress={onPress} />}
        onSelect={onSelect}
      />
      <EditMembersButton group={zone} />
    </SectionCard>
  );
}
