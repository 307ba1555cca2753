import type { MessageValues } from '@eavelight/mesh';

import type { MeshLink, MessageOptions } from '../link/meshLink';
import { computeChecksum, splitBytes } from './fieldCodec';
import {
  TABLE_CHUNK_LENGTH,
  TableBegin,
  TableBeginUnacknowledged,
  TableChunk,
  type TableId,
  TableStatus,
} from './tableMessages';

/** Rounds in which the light's first missing chunk does not advance, before a write fails. */
const MAX_STALLED_ROUND_COUNT = 3;

export interface VendorTable {
  tableId: TableId;
  bytes: Uint8Array;
}

function getBeginValues({ tableId, bytes }: VendorTable): MessageValues<typeof TableBegin> {
  return { tableId, length: bytes.length, checksum: computeChecksum(bytes) };
}

function encodeChunks({ tableId, bytes }: VendorTable): Uint8Array[] {
  return splitBytes(bytes, TABLE_CHUNK_LENGTH).map((data, chunkIndex) =>
    TableChunk.encode({ tableId, chunkIndex, data }),
  );
}

/**
 * Resolves once the light at `address` has committed `table`. It costs one message if the light
 * already has the table, and continues an interrupted or multicast transfer of the same bytes.
 */
export async function writeTable(
  link: MeshLink,
  address: number,
  table: VendorTable,
  signal?: AbortSignal,
): Promise<void> {
  const options: MessageOptions = { priority: 'background', signal };
  const begin = getBeginValues(table);
  const decodeStatus = (payload: Uint8Array): MessageValues<typeof TableStatus> | null => {
    const status = TableStatus.decode(payload);
    return status?.tableId === table.tableId ? status : null;
  };

  let highestChunkIndex = -1;
  let stalledRoundCount = 0;
  while (stalledRoundCount < MAX_STALLED_ROUND_COUNT) {
    const status = await link.request(address, TableBegin.encode(begin), decodeStatus, options);
    if (status.checksum === begin.checksum) return;
    if (status.missingChunkIndex > highestChunkIndex) highestChunkIndex = status.missingChunkIndex;
    else stalledRoundCount++;
    for (const chunk of encodeChunks(table).slice(status.missingChunkIndex)) {
      await link.send(address, chunk, options);
    }
  }
  throw new Error(
    `The light at address ${address} did not commit table ${table.tableId} (${begin.length} bytes)`,
  );
}

/**
 * Sends `table` to every pixel light that subscribes to `groupAddress`, without confirmation.
 * Follow it with `writeTable` for each light.
 */
export async function multicastTable(
  link: MeshLink,
  groupAddress: number,
  table: VendorTable,
  signal?: AbortSignal,
): Promise<void> {
  const begin = TableBeginUnacknowledged.encode(getBeginValues(table));
  // A light that misses Table Begin ignores every chunk, and the transport repeats only segments.
  for (const payload of [begin, begin, ...encodeChunks(table)]) {
    await link.send(groupAddress, payload, { priority: 'background', signal });
  }
}
