import {
  type ChangePage,
  createEmptyRecords,
  getDeletedIds,
  type Network,
  type NetworkRecords,
  networkSchema,
  RecordsDraft,
  TABLE_NAMES,
  type TableName,
} from '@eavelight/api';
import { difference, isEqual, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';
import { clearStorage } from '../storage/scopedStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import { decodeChunk } from './chunkCodec';
import { type ChunkEntry, planChunkWrites } from './chunkLayout';

const MANIFEST_KEY = 'manifest';
const SCREEN_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'configurations');

const manifestSchema = z.object({
  network: networkSchema,
  cursor: z.string().nullable(),
  /** `downloading` until the first load ends; `repairing` while corrupt chunks are refetched. */
  phase: z.enum(['downloading', 'repairing', 'complete']),
  chunkKeys: z.array(z.string()),
  nextChunkNumber: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

interface EncodedChanges {
  chunksByTable: Map<TableName, readonly ChunkEntry[]>;
  /** The key and text of each new chunk. */
  entries: [string, string][];
  nextChunkNumber: number;
}

/**
 * The server's records of one network, in chunks. A changed chunk is written under a new key, and
 * the manifest, which lists the keys and holds the cursor, commits it. So an interrupted write
 * leaves the previous records and cursor. Calls must not overlap.
 */
export class RecordCache {
  /** Null while nothing is cached. The pages of one pull change it without copying its tables. */
  private draft: RecordsDraft | null = null;
  private manifest: Manifest | null = null;
  private chunksByTable = new Map<TableName, readonly ChunkEntry[]>();

  constructor(private readonly storage: KeyValueStorage) {}

  get cursor(): string | null {
    return this.manifest?.cursor ?? null;
  }

  get phase(): Manifest['phase'] {
    return this.manifest?.phase ?? 'downloading';
  }

  get network(): Network | null {
    return this.draft?.records.network ?? null;
  }

  takeSnapshot(): NetworkRecords | null {
    return this.draft?.takeSnapshot() ?? null;
  }

  countRecords(tableName: TableName): number {
    return sumBy(this.chunksByTable.get(tableName) ?? [], ({ recordIds }) => recordIds.length);
  }

  hasRecord(id: string): boolean {
    return TABLE_NAMES.some((tableName) => this.draft?.records[tableName][id] !== undefined);
  }

  /** Loads every table except the configurations. */
  async loadScreenTables(): Promise<void> {
    this.manifest = parseValue(await this.storage.getItem(MANIFEST_KEY), manifestSchema);
    this.draft = this.manifest && new RecordsDraft(createEmptyRecords(this.manifest.network));
    await Promise.all(SCREEN_TABLE_NAMES.map((tableName) => this.loadTable(tableName)));
  }

  /** Completes `loadScreenTables`, and must precede `savePage`. */
  async loadConfigurations(): Promise<void> {
    await this.loadTable('configurations');
    await this.removeUnlistedChunks(await this.storage.getAllKeys());
  }

  unload(): void {
    this.draft = null;
    this.manifest = null;
    this.chunksByTable.clear();
  }

  async clear(): Promise<void> {
    await clearStorage(this.storage);
    this.unload();
  }

  /** Changes the network in memory, for live fields that have no revision. */
  patchNetwork(changes: Partial<Network>): void {
    this.draft?.setNetwork({ ...this.draft.records.network, ...changes });
  }

  async savePage(page: ChangePage): Promise<void> {
    const isUnchanged = page.cursor === this.cursor && isEqual(page.network, this.network);
    if (isUnchanged && this.phase === 'complete') return;

    const previousKeys = this.manifest?.chunkKeys ?? [];
    const { chunksByTable, entries, nextChunkNumber } = this.encodeChanges(page);
    const manifest: Manifest = {
      network: page.network,
      cursor: page.cursor,
      phase: page.hasMore ? this.phase : 'complete',
      chunkKeys: [...chunksByTable.values()].flat().map(({ key }) => key),
      nextChunkNumber,
    };
    await this.storage.multiSet(entries);
    await this.storage.setItem(MANIFEST_KEY, serializeValue(manifest));
    this.draft ??= new RecordsDraft(createEmptyRecords(page.network));
    this.draft.applyPage(page);
    this.manifest = manifest;
    this.chunksByTable = chunksByTable;
    await this.removeUnlistedChunks(previousKeys);
  }

  private encodeChanges(page: ChangePage): EncodedChanges {
    const chunksByTable = new Map<TableName, readonly ChunkEntry[]>();
    const entries: [string, string][] = [];
    let nextChunkNumber = this.manifest?.nextChunkNumber ?? 0;
    for (const tableName of TABLE_NAMES) {
      const { keptChunks, newChunks } = planChunkWrites({
        tableName,
        chunks: this.chunksByTable.get(tableName) ?? [],
        previousTable: this.draft?.records[tableName] ?? {},
        savedRecords: page[tableName],
        deletedIds: getDeletedIds(page, tableName),
      });
      const chunks = [...keptChunks];
      for (const { text, recordIds } of newChunks) {
        const key = `${tableName}/${nextChunkNumber++}`;
        entries.push([key, text]);
        chunks.push({ key, recordIds });
      }
      chunksByTable.set(tableName, chunks);
    }
    return { chunksByTable, entries, nextChunkNumber };
  }

  private async loadTable(tableName: TableName): Promise<void> {
    const keys = this.manifest?.chunkKeys.filter((key) => key.startsWith(`${tableName}/`)) ?? [];
    const chunks: ChunkEntry[] = [];
    // One read for each chunk lets the app handle input between them.
    for (const key of keys) {
      const chunkRecords = decodeChunk(tableName, await this.storage.getItem(key));
      if (!chunkRecords) continue;
      chunks.push({ key, recordIds: chunkRecords.map(({ id }) => id) });
      for (const record of chunkRecords) this.draft?.saveRecord(tableName, record);
    }
    if (chunks.length < keys.length) this.restartChangeFeed();
    this.chunksByTable.set(tableName, chunks);
  }

  /** The intact records stay in use, and the feed's permanent tombstones keep them correct. */
  private restartChangeFeed(): void {
    const phase = this.phase === 'complete' ? 'repairing' : this.phase;
    this.manifest &&= { ...this.manifest, cursor: null, phase };
  }

  private removeUnlistedChunks(keys: readonly string[]): Promise<void> {
    const listedKeys = [MANIFEST_KEY, ...(this.manifest?.chunkKeys ?? [])];
    return this.storage.multiRemove(difference(keys, listedKeys));
  }
}
