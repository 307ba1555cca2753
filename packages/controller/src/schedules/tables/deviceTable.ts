import type { DeviceSession } from '../requestFromDevice';
import type { EncodedEntry, SchedulerRegister } from './schedulerEntries';
import type { StoredScene } from './storedScenes';
import type { TableRecord } from './tableRecord';

/**
 * `edit`: the schedules changed. `extension`: only the date did. `guardedExtension`: an extension
 * from records that may be stale, which must not replace another controller's table.
 */
export type WriteMode = 'edit' | 'extension' | 'guardedExtension';

export interface TableWrite extends DeviceSession {
  mode: WriteMode;
  /** What the device last acknowledged. */
  record: TableRecord;
  /** Starts as a copy of the record's. The write updates it with each Scene Store. */
  sceneDigests: TableRecord['sceneDigests'];
  /** The entries that the device acknowledged in a multicast of this pass. */
  acknowledgedEntries: SchedulerRegister;
}

export type WriteResult =
  | { kind: 'written'; changes: Partial<TableRecord> }
  | { kind: 'sceneRegisterFull'; sceneCapacity: number }
  | { kind: 'foreignTable' };

/** The schedules of a device, in the form that its type stores. */
export interface DeviceTable {
  /** Null for an empty table. */
  digest: string | null;
  validUntil: number | null;
  /** The rules table, which several pixel lights can receive at once. */
  rulesBytes?: Uint8Array;
  /** Empty for a pixel light, as is `scenes`. */
  entries: readonly EncodedEntry[];
  scenes: readonly StoredScene[];
  writeToDevice: (write: TableWrite) => Promise<WriteResult>;
}
