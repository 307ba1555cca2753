import type { Group, Network } from '@eavelight/api';
import { filterByName, getGroupDeviceIds } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { compact, keyBy } from 'es-toolkit';

import { formatCount } from '../../components';
import type { Catalog } from '../../data';

/** A group or a zone of any network or, if `group` is null, all of a network's lights. */
export interface TargetRow {
  /** The ID of the group, or else of the network. */
  id: string;
  /** Includes the network's name, for searching and for accessible labels. */
  name: string;
  title: string;
  subtitle: string;
  network: Network;
  group: Group | null;
  deviceIds: readonly string[];
}

export function getGroupRows({
  network,
  groups,
}: Pick<Catalog, 'network' | 'groups'>): TargetRow[] {
  const groupsById = keyBy(groups, ({ id }) => id);
  return groups.map((group) => {
    const deviceIds = getGroupDeviceIds({ groups: groupsById }, group);
    const subtitle = compact([
      network.name,
      group.kind === 'zone' && i18n.t('zone'),
      formatCount(deviceIds.length, 'device'),
    ]).join(' · ');
    return {
      id: group.id,
      name: `${group.name}, ${network.name}`,
      title: group.name,
      subtitle,
      network,
      group,
      deviceIds,
    };
  });
}

/** An empty `networkId` matches every network. */
export function filterTargetRows<Row extends TargetRow>(
  rows: readonly Row[],
  networkId: string,
  query: string,
): readonly Row[] {
  return filterByName(
    networkId === '' ? rows : rows.filter(({ network }) => network.id === networkId),
    query,
  );
}
