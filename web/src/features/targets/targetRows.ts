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

/** The row for all of the network's lights, then its groups. Empty if it has no devices. */
export function getNetworkRows(catalog: Catalog): TargetRow[] {
  const { network, groups } = catalog;
  if (network.deviceCount === 0) return [];
  const title = `All lights in ${network.name}`;
  const deviceIds = groups.flatMap((group) => group.deviceIds);
  return [
    {
      id: network.id,
      name: title,
      title,
      subtitle: formatCount(network.deviceCount, 'device'),
      network,
      group: null,
      deviceIds,
    },
    ...getGroupRows(catalog),
  ];
}

/** An empty `networkId` matches every network. */
export function filterTargetRows(
  rows: readonly TargetRow[],
  networkId: string,
  query: string,
): readonly TargetRow[] {
  return filterByName(
    networkId === '' ? rows : rows.filter(({ network }) => network.id === networkId),
    query,
  );
}
