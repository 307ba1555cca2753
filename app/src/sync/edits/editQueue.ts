import { SerialQueue } from '@eavelight/mesh';
import { chunk, sortBy } from 'es-toolkit';

import type { KeyValueStorage } from '../dependencies';
import { readAllEntries } from '../storage/scopedStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import { getCreatedIds, removeReferences } from './dependents';
import { type Edit, isReport, type QueuedEdit } from './edit';
import { queuedEditSchema } from './editSchemas';
import type { NoticeList, Rejection } from './noticeList';

/** A configuration takes up to 10 KB, and Android cannot read a value above 2 MB. */
const MAX_CONFIGURATIONS_PER_EDIT = 100;
/** A schedule can name 2,000 groups, and a shortcut saves dozens of schedules. */
const MAX_GROUP_IDS_PER_EDIT = 10_000;
/** Keeps the removal of a whole site inside the request timeout on a busy server. */
const MAX_REMOVALS_PER_EDIT = 2_000;

type NewEdit = Pick<QueuedEdit, 'edit' | 'subjectName'>;

interface EditQueueOptions {
  storage: KeyValueStorage;
  notices: NoticeList;
  createId: () => string;
  onChange: () => void;
}

/** Merges consecutive configuration edits, keeping each device's last acknowledgment. */
function coalesceEdits(earlier: Edit, later: Edit): Edit | null {
  if (earlier.kind !== 'saveConfigurations' || later.kind !== 'saveConfigurations') return null;
  const configurations = [...earlier.configurations, ...later.configurations];
  const configurationsById = new Map(configurations.map((record) => [record.id, record]));
  return { ...later, configurations: [...configurationsById.values()] };
}

function splitEdit(edit: Edit): Edit[] {
  if (edit.kind === 'removeDevices') {
    return chunk(edit.deviceIds, MAX_REMOVALS_PER_EDIT).map((deviceIds) => ({
      ...edit,
      deviceIds,
    }));
  }
  if (edit.kind === 'saveSchedules') {
    const groupCount = Math.max(1, ...edit.schedules.map(({ groupIds }) => groupIds.length));
    const batchSize = Math.ceil(MAX_GROUP_IDS_PER_EDIT / groupCount);
    return chunk(edit.schedules, batchSize).map((schedules) => ({ ...edit, schedules }));
  }
  if (edit.kind !== 'saveConfigurations') return [edit];
  const batches = chunk(edit.configurations, MAX_CONFIGURATIONS_PER_EDIT);
  return batches.map((configurations) => ({ ...edit, configurations }));
}

/** One user's edits, each under its own key. A change is in storage before it is in `entries`. */
export class EditQueue {
  entries: readonly QueuedEdit[] = [];
  private nextPosition = 0;
  /** By network ID, the entry that was last passed to an upload. Coalescing must not change it. */
  private readonly uploadingIds = new Map<string | null, string | undefined>();
  private readonly operations = new SerialQueue();

  constructor(private readonly options: EditQueueOptions) {}

  /** Returns the keys of the damaged entries, which are skipped and left in storage. */
  async load(): Promise<string[]> {
    const entries: QueuedEdit[] = [];
    const damagedKeys: string[] = [];
    for (const [key, text] of await readAllEntries(this.options.storage)) {
      const entry = parseValue(text, queuedEditSchema);
      if (entry) entries.push(entry);
      else damagedKeys.push(key);
      this.nextPosition = Math.max(this.nextPosition, Number(key) + 1);
    }
    this.entries = sortBy(entries, ['position']);
    return damagedKeys;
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
      await this.addNotice(droppedEntries, rejection);
      // `entry` is removed last, so that an interrupted rejection is repeated.
      await this.commitChanges(prunedEntries, droppedEntries.reverse());
    });
  }

  /** Empties a network's queue, and moves its unacknowledged edits into one notice. */
  rejectNetwork(networkId: string, rejection: Rejection): Promise<void> {
    return this.operations.run(async () => {
      await this.addNotice(this.getPendingEntries(networkId), rejection);
      await this.commitChanges([], this.getEntries(networkId));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.operations.run(() => Promise.resolve());
  }

  private async addNotice(entries: readonly QueuedEdit[], rejection: Rejection): Promise<void> {
    const [first, ...dependents] = entries.filter(({ edit }) => !isReport(edit));
    if (!first) return;
    const dependentEdits = dependents.map(({ edit }) => edit);
    await this.options.notices.addNotice(first, rejection, dependentEdits);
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
    await storage.multiSet(
      savedEntries.map((entry) => [String(entry.position), serializeValue(entry)]),
    );
    await storage.multiRemove(removedEntries.map((entry) => String(entry.position)));
    const entriesByPosition = new Map(this.entries.map((entry) => [entry.position, entry]));
    for (const entry of savedEntries) entriesByPosition.set(entry.position, entry);
    for (const entry of removedEntries) entriesByPosition.delete(entry.position);
    this.entries = [...entriesByPosition.values()];
    onChange();
  }
}
