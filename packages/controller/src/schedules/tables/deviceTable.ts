import type { DeviceSession } from '../requestFromDevice';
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
  /** The states that a standard light must show in order to store them. */
  sceneDigests?: readonly string[];
  writeToDevice: (write: TableWrite) => Promise<WriteResult>;
}
