import type { NetworkRecords } from '@eavelight/api';
import { sortByName } from '@eavelight/core';
import { memo, type ReactElement } from 'react';

/** The options of a `SelectField` for every group and zone. */
export const GroupOptions = memo(function GroupOptions({
  groups,
}: Pick<NetworkRecords, 'groups'>): ReactElement[] {
  return sortByName(Object.values(groups)).map(({ id, name, kind }) => (
    <option key={id} value={id}>
      {kind === 'zone' ? `${name} (zone)` : name}
    </option>
  ));
});
