import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Emitter, SerialQueue } from '@eavelight/mesh';

import { applyStateChange, createInitialState } from './applyStateChange';
import {
  appendToFile,
  createDamageError,
  parseJson,
  parseVersioned,
  readOptionalFile,
  removeTemporaryFiles,
  replaceFile,
  serializeVersioned,
} from './privateFiles';
import {
  type GatewayState,
  journalEntrySchema,
  type Pairing,
  type StateChange,
  stateSchema,
} from './stateSchema';

export const SNAPSHOT_FILE_NAME = 'state.json';
export const JOURNAL_FILE_NAME = 'journal.jsonl';
/** These bound the time that a start spends replaying the journal. */
const MAX_JOURNAL_ENTRY_COUNT = 2_000;
export const MAX_JOURNAL_LENGTH = 2_000_000;

/**
 * The gateway's durable state: a snapshot, and a journal of the changes since. A change appends one
 * line, so its cost does not depend on the size of the network.
 */
export class StateStore {
  private readonly changes = new Emitter<StateChange>();
  readonly subscribe = this.changes.subscribe;
  private readonly writes = new SerialQueue();
  private readonly snapshotPath: string;
  private readonly journalPath: string;
  /** Null if the journal is missing or may end in a partial line, so that it needs replacing. */
  private journalSize: { entryCount: number; length: number } | null = null;
  private isClosed = false;

  private constructor(
    directory: string,
    public state: GatewayState,
  ) {
    this.snapshotPath = join(directory, SNAPSHOT_FILE_NAME);
    this.journalPath = join(directory, JOURNAL_FILE_NAME);
  }

  /** Replaces any state in `directory`. */
  static async create(directory: string, pairing: Pairing): Promise<StateStore> {
    const store = new StateStore(directory, createInitialState(pairing));
    await store.removeFiles();
    await store.writeSnapshot(store.state);
    return store;
  }

  /** Resolves with null if `directory` has no state. */
  static async load(directory: string): Promise<StateStore | null> {
    const snapshotPath = join(directory, SNAPSHOT_FILE_NAME);
    const text = await readOptionalFile(snapshotPath);
    if (text === null) return null;
    const store = new StateStore(directory, parseVersioned(text, stateSchema, snapshotPath));
    await store.replayJournal();
    await removeTemporaryFiles(snapshotPath);
    return store;
  }

  /** `change` is on disk before it is in `state`. */
  commitChange(change: StateChange): Promise<void> {
    return this.writes.run(async () => {
      if (this.isClosed) throw new Error(`The change ${change.kind} came after the store closed.`);
      const state = applyStateChange(this.state, change);
      if (!(await this.appendToJournal(change))) await this.writeSnapshot(state);
      this.state = state;
      this.changes.emit(change);
    });
  }

  /** Waits for the pending changes and refuses later ones. */
  close(): Promise<void> {
    return this.writes.run(() => {
      this.isClosed = true;
      return Promise.resolve();
    });
  }

  /** The snapshot goes first: without its journal, it would reuse sequence numbers. */
  async removeFiles(): Promise<void> {
    await rm(this.snapshotPath, { force: true });
    await rm(this.journalPath, { force: true });
    await removeTemporaryFiles(this.snapshotPath);
  }

  /** Resolves with false if the journal cannot take `change`. */
  private async appendToJournal(change: StateChange): Promise<boolean> {
    if (!this.journalSize) return false;
    const line = `${JSON.stringify({ changeIndex: this.state.changeCount, change })}\n`;
    const entryCount = this.journalSize.entryCount + 1;
    const length = this.journalSize.length + line.length;
    if (entryCount > MAX_JOURNAL_ENTRY_COUNT || length > MAX_JOURNAL_LENGTH) return false;
    this.journalSize = null;
    await appendToFile(this.journalPath, line);
    this.journalSize = { entryCount, length };
    return true;
  }

  private async writeSnapshot(state: GatewayState): Promise<void> {
    this.journalSize = null;
    await replaceFile(this.snapshotPath, serializeVersioned(state));
    await replaceFile(this.journalPath, '');
    this.journalSize = { entryCount: 0, length: 0 };
  }

  private async replayJournal(): Promise<void> {
    const text = await readOptionalFile(this.journalPath);
    if (text === null) return;
    const lines = text.split('\n');
    // A power cut interrupted this line, so its change was never reported as committed.
    const partialLine = lines.pop();
    for (const line of lines) {
      const { changeIndex, change } = parseJson(line, journalEntrySchema, this.journalPath);
      const { changeCount } = this.state;
      if (changeIndex > changeCount) {
        throw createDamageError(this.journalPath, `changeIndex ${changeCount} is missing`);
      }
      // A lower index remains after a power cut between the two steps of `writeSnapshot`.
      if (changeIndex === changeCount) this.state = applyStateChange(this.state, change);
    }
    if (!partialLine) this.journalSize = { entryCount: lines.length, length: text.length };
  }
}
