import type { ControllerContext } from '../../context';
import { multicastTable } from '../../vendor';
import {
  collectPendingWrites,
  type GetPendingWrite,
  isReachable,
  saveWriteAhead,
} from '../tables/pendingWrite';
import {
  getMulticastAddresses,
  getTableReceivers,
  MIN_MULTICAST_LIGHT_COUNT,
} from './destinations';

/** Sends a table once to each address whose pixel lights all need that same table. */
export async function multicastRules(
  context: ControllerContext,
  getPendingWrite: GetPendingWrite,
  signal: AbortSignal,
): Promise<void> {
  const { host, link } = context;
  const sentIds = new Set<string>();
  for (const address of getMulticastAddresses(host.getRecords())) {
    const receivers = getTableReceivers(host.getRecords(), address, 'rules');
    if (receivers.some(({ id }) => sentIds.has(id))) continue;
    const writes = await collectPendingWrites(receivers, getPendingWrite);
    const [bytes, ...otherTables] = new Set(writes.map(({ target }) => target.table.rulesBytes));
    if (!bytes || otherTables.length > 0 || writes.length < receivers.length) continue;
    if (writes.filter((write) => isReachable(context, write)).length < MIN_MULTICAST_LIGHT_COUNT)
      continue;
    await saveWriteAhead(context, writes);
    await multicastTable(link, address, { tableId: 'schedules', bytes }, signal);
    for (const { id } of receivers) sentIds.add(id);
  }
}
