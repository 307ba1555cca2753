import {
  computeChecksum,
  NO_OPEN_TRANSFER,
  TABLE_CHUNK_LENGTH,
  TableBegin,
  TableBeginUnacknowledged,
  TableChunk,
  TableGet,
  type TableId,
  TableStatus,
} from '@eavelight/controller';
import { bytesToHex, hexToBytes, type MessageValues } from '@eavelight/mesh';

/** Committed tables as hex. */
export type PersistedTables = Partial<Record<TableId, string>>;

interface Transfer {
  checksum: number;
  bytes: Uint8Array;
  missingChunkIndexes: Set<number>;
}

/** The receiving side of table transfers. A table changes only when its checksum is verified. */
export class TableStore {
  private readonly transfers = new Map<TableId, Transfer>();

  constructor(
    private tables: PersistedTables,
    private readonly onCommit: (tableId: TableId) => void,
  ) {}

  /** A table that was never written is empty. */
  getTable(tableId: TableId): Uint8Array {
    return hexToBytes(this.tables[tableId] ?? '');
  }

  getPersistentState(): PersistedTables {
    return this.tables;
  }

  handleMessage(payload: Uint8Array): Uint8Array | null {
    const chunk = TableChunk.decode(payload);
    if (chunk) this.storeChunk(chunk);
    const acknowledgedBegin = TableBegin.decode(payload);
    const begin = acknowledgedBegin ?? TableBeginUnacknowledged.decode(payload);
    if (begin) this.beginTransfer(begin);
    const request = acknowledgedBegin ?? TableGet.decode(payload);
    return request && this.encodeStatus(request.tableId);
  }

  private beginTransfer({ tableId, length, checksum }: MessageValues<typeof TableBegin>): void {
    if (this.transfers.get(tableId)?.checksum === checksum) return;
    this.transfers.delete(tableId);
    if (computeChecksum(this.getTable(tableId)) === checksum) return;
    const chunkCount = Math.ceil(length / TABLE_CHUNK_LENGTH);
    const missingChunkIndexes = new Set(Array.from({ length: chunkCount }, (_, index) => index));
    const transfer = { checksum, bytes: new Uint8Array(length), missingChunkIndexes };
    this.transfers.set(tableId, transfer);
    this.commitIfComplete(tableId, transfer);
  }

  private storeChunk({ tableId, chunkIndex, data }: MessageValues<typeof TableChunk>): void {
    const transfer = this.transfers.get(tableId);
    if (!transfer?.missingChunkIndexes.has(chunkIndex)) return;
    const offset = chunkIndex * TABLE_CHUNK_LENGTH;
    if (data.length !== Math.min(TABLE_CHUNK_LENGTH, transfer.bytes.length - offset)) return;
    transfer.bytes.set(data, offset);
    transfer.missingChunkIndexes.delete(chunkIndex);
    this.commitIfComplete(tableId, transfer);
  }

  private commitIfComplete(tableId: TableId, transfer: Transfer): void {
    if (transfer.missingChunkIndexes.size > 0) return;
    this.transfers.delete(tableId);
    if (computeChecksum(transfer.bytes) !== transfer.checksum) return;
    this.tables = { ...this.tables, [tableId]: bytesToHex(transfer.bytes) };
    this.onCommit(tableId);
  }

  private encodeStatus(tableId: TableId): Uint8Array {
    const [missingChunkIndex = NO_OPEN_TRANSFER] =
      this.transfers.get(tableId)?.missingChunkIndexes ?? [];
    const checksum = computeChecksum(this.getTable(tableId));
    return TableStatus.encode({ tableId, checksum, missingChunkIndex });
  }
}
