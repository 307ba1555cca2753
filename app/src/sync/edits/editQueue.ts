import { SerialQueue } from '@eavelight/mesh';

import type { KeyValueStorage } from '../dependencies';
import { splitByStoredLength } from '../storage/storedValue';
import { getCreatedIds, removeReferences } from './dependents';
import { type Edit, isReport, type QueuedEdit } from './edit';
import { coalesceEdits, splitEdit } from './editBatches';
import { deleteEntries, loadEntries, saveEntries } from './entryStorage';
import type { NoticeList, Rejection } from './noticeList';

type NewEdit = Pick<QueuedEdit, 'edit' | 'subjectName'>;

interface EditQueueOptions {
  storage: KeyValueStorage;
  notices: NoticeList;
  createId: () => string;
  onChange: () => void;
}

/** One user's edits, each under its own key. A change is in storage before it is in `entries`. */
export class EditQueue {
  entries: readonly QueuedEdit[] = [];
  private nextPosition = 0;
  /** By network ID, the entry that was last passed to an upload. Coalescing must not change it. */
  private readonly uploadingIds = new Map<string | null, string | undefined>();
  private readonly operations = new SerialQueue();

  constructor(private readonly options: EditQueueOptions) {}

  /** Replaces each corrupt entry with a notice, so the notices must be loaded first. */
  async load(): Promise<void> {
    const { createId, notices, storage } = this.options;
    const { entries, corruptKeyLists } = await loadEntries(storage);
    for (const keys of corruptKeyLists) {
      await notices.addCorruptionNotice(createId());
      await storage.multiRemove(keys);
    }
    this.entries = entries;
    this.nextPosition = (entries.at(-1)?.position ?? -1) + 1;
  }

  getEntries(networkId: string | null): QueuedEdit[] {
    return this.entries.filter((entry) => entry.networkId === networkId);
  }

  getPendingEntries(networkId: string | null): QueuedEdit[] {
    return this.getEntries(networkId).filter((entry) => !entry.isAcknowledged);
  }

  getAcknowledgedEntries(networkId: string | null): QueuedEdit[] {
    return this.getEntries(networkId).filter((entry) => entry.isAcknowledged);
  }

  /** Stores `newEdits` with one write, and returns their entries. */
  appendEdits(networkId: string | null, newEdits: readonly NewEdit[]): Promise<QueuedEdit[]> {
    return this.operations.run(async () => {
      const [first, ...others] = newEdits;
      if (!first) return [];
      const last = this.getPendingEntries(networkId).pop();
      const isLastMutable = last && last.id !== this.uploadingIds.get(networkId);
      const coalescedEdit = isLastMutable ? coalesceEdits(last.edit, first.edit) : null;
      const entries = [{ ...first, edit: coalescedEdit ?? first.edit }, ...others]
        .flatMap(({ edit, subjectName }) =>
          splitEdit(edit).map((part) => ({ edit: part, subjectName })),
        )
        .map((newEdit, index) => ({
          ...newEdit,
          networkId,
          id: this.options.createId(),
          position: last && coalescedEdit && index === 0 ? last.position : this.nextPosition++,
          createdAt: new Date().toISOString(),
          isAcknowledged: false,
        }));
      await this.commitChanges(entries, []);
      return entries;
    });
  }

  /** Returns the network's oldest unacknowledged entry. */
  beginUpload(networkId: string | null): Promise<QueuedEdit | undefined> {
    return this.operations.run(() => {
      const [entry] = this.getPendingEntries(networkId);
      this.uploadingIds.set(networkId, entry?.id);
      return Promise.resolve(entry);
    });
  }

  acknowledgeEntry(entry: QueuedEdit): Promise<void> {
    return this.updateEntry(entry, { isAcknowledged: true });
  }

  replaceEdit(entry: QueuedEdit, edit: Edit): Promise<void> {
    return this.updateEntry(entry, { edit, id: this.options.createId() });
  }

  removeEntries(entries: readonly QueuedEdit[]): Promise<void> {
    return this.operations.run(() => this.commitChanges([], entries));
  }

  /** Moves `entry`, and the later edits that need the records `uncreatedIds`, into a notice. */
  rejectEntry(entry: QueuedEdit, rejection: Rejection, uncreatedIds: string[] = []): Promise<void> {
    return this.operations.run(async () => {
      const missingIds = new Set(uncreatedIds);
      const prunedEntries: QueuedEdit[] = [];
      const droppedEntries = [entry];
      for (const laterEntry of this.getPendingEntries(entry.networkId)) {
        if (laterEntry.position <= entry.position) continue;
        const edit = removeReferences(laterEntry.edit, missingIds);
        if (!edit) {
          droppedEntries.push(laterEntry);
          getCreatedIds(laterEntry.edit).forEach((id) => missingIds.add(id));
        } else if (JSON.stringify(edit) !== JSON.stringify(laterEntry.edit)) {
          prunedEntries.push({ ...laterEntry, edit });
        }
      }
      await this.addNotices(droppedEntries, rejection);
      // `entry` is removed last, so that an interrupted rejection is repeated.
      await this.commitChanges(prunedEntries, droppedEntries.reverse());
    });
  }

  /** Empties a network's queue, and moves its unacknowledged edits into one notice. */
  rejectNetwork(networkId: string, rejection: Rejection): Promise<void> {
    return this.operations.run(async () => {
      await this.addNotices(this.getPendingEntries(networkId), rejection);
      await this.commitChanges([], this.getEntries(networkId));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.operations.run(() => Promise.resolve());
  }

  /** Adds one notice, unless `entries` exceed one stored value. */
  private async addNotices(entries: readonly QueuedEdit[], rejection: Rejection): Promise<void> {
    const userEntries = entries.filter(({ edit }) => !isReport(edit));
    for (const [first, ...dependents] of splitByStoredLength(userEntries)) {
      const dependentEdits = dependents.map(({ edit }) => edit);
      await this.options.notices.addNotice(first, rejection, dependentEdits);
    }
  }

  private updateEntry(entry: QueuedEdit, changes: Partial<QueuedEdit>): Promise<void> {
    return this.operations.run(async () => {
      if (this.entries.includes(entry)) await this.commitChanges([{ ...entry, ...changes }], []);
    });
  }

  private async commitChanges(
    savedEntries: readonly QueuedEdit[],
    removedEntries: readonly QueuedEdit[],
  ): Promise<void> {
    const { storage, onChange } = this.options;
    await saveEntries(storage, savedEntries);
    await deleteEntries(storage, removedEntries);
    const entriesByPosition = new Map(this.entries.map((entry) => [entry.position, entry]));
    for (const entry of savedEntries) entriesByPosition.set(entry.position, entry);
    for (const entry of removedEntries) entriesByPosition.delete(entry.position);
    this.entries = [...entriesByPosition.values()];
    onChange();
  }
}
