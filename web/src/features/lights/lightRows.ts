import { formatCount } from '../../components';
import type { Catalog } from '../../data';
import { getGroupRows, type TargetRow } from '../targets/targetRows';

export interface LightRow extends TargetRow {
  /** `deviceIds` without the fans. */
  lightIds: readonly string[];
  hasLights: boolean;
}

/** The row for all of the network's lights, then its groups. Empty if it has no devices. */
export function getLightRows(catalog: Catalog): LightRow[] {
  const { network, fanIds } = catalog;
  if (network.deviceCount === 0) return [];
  const groupRows = getGroupRows(catalog).map((row) => {
    const lightIds = row.deviceIds.filter((id) => !fanIds.has(id));
    return { ...row, lightIds, hasLights: lightIds.length > 0 };
  });
  const title = `All lights in ${network.name}`;
  const networkRow = {
    id: network.id,
    name: title,
    title,
    subtitle: formatCount(network.deviceCount, 'device'),
    network,
    group: null,
    deviceIds: groupRows.flatMap(({ deviceIds }) => deviceIds),
    lightIds: groupRows.flatMap(({ lightIds }) => lightIds),
    // The count covers lights that are in no group.
    hasLights: groupRows.some((row) => row.hasLights) || network.deviceCount > fanIds.size,
  };
  return [networkRow, ...groupRows];
}
