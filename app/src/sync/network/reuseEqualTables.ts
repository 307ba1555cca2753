import type { Network, NetworkRecords, RecordTable } from '@eavelight/api';
import { memoizeByIdentities } from '@eavelight/core';
import { isEqual } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';

/** Memoized because the cache keeps its own table, so the same pair recurs after every pull. */
const areTablesEqual = memoizeByIdentities(
  (first: RecordTable<unknown>, second: RecordTable<unknown>) => {
    const ids = Object.keys(first);
    return (
      ids.every((id) => first[id] === second[id] || isEqual(first[id], second[id])) &&
      ids.length === Object.keys(second).length
    );
  },
);

function reuseTable<T>(previous: RecordTable<T>, next: RecordTable<T>): RecordTable<T> {
  return previous === next || areTablesEqual(previous, next) ? previous : next;
}

/** Ignores `revision` and `updatedAt`, which every write changes and no screen shows. */
function reuseNetwork(previous: Network, next: Network): Network {
  const { revision, updatedAt } = next;
  return isEqual({ ...previous, revision, updatedAt }, next) ? previous : next;
}

/**
 * Returns `next` with the tables of `previous` that equal its own. Derived values are cached by table
 * identity, so a pull that only confirms a predicted edit recomputes and renders nothing.
 */
export function reuseEqualTables(previous: NetworkRecords, next: NetworkRecords): NetworkRecords {
  const records: NetworkRecords = {
    network: reuseNetwork(previous.network, next.network),
    devices: reuseTable(previous.devices, next.devices),
    // The server reformats `acknowledgedAt`, so a confirmed configuration always differs.
    configurations: next.configurations,
    groups: reuseTable(previous.groups, next.groups),
    scenes: reuseTable(previous.scenes, next.scenes),
    effects: reuseTable(previous.effects, next.effects),
    schedules: reuseTable(previous.schedules, next.schedules),
  };
  return shallow(previous, records) ? previous : records;
}
