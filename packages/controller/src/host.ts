import type {
  ControllerLease,
  DeviceConfiguration,
  DeviceCreate,
  DeviceUpdate,
  LeaseRequest,
  NetworkKeys,
  NetworkRecords,
  ScheduleSyncReport,
} from '@eavelight/api';

/**
 * What the app or the gateway provides for one network. Every write works offline: when its
 * promise resolves, the write is queued for upload and visible through `getRecords`.
 */
export interface ControllerHost {
  getRecords(): NetworkRecords;
  /** False while `configurations` are still loading. */
  areRecordsComplete(): boolean;
  /** Null until the keys have been fetched. */
  getKeys(): NetworkKeys | null;
  /** Null while this controller has no address. */
  getLease(): ControllerLease | null;
  /** Whether the server is reachable. */
  isOnline(): boolean;
  /** Calls `listener` when a getter's result changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Fetches the latest records and keys. Rejects when offline. */
  pullChanges(): Promise<void>;
  /** Updates the result of `getLease`. Rejects when offline. */
  requestLease(request: LeaseRequest): Promise<void>;
  /** The last value given to `saveSequenceState`, or null. It contains no keys. */
  loadSequenceState(): Promise<string | null>;
  /** Resolves once `value` would survive a crash. */
  saveSequenceState(value: string): Promise<void>;
  saveConfigurations(configurations: DeviceConfiguration[]): Promise<void>;
  updateDevices(updates: DeviceUpdate[]): Promise<void>;
  confirmReset(deviceIds: string[]): Promise<void>;
  reportScheduleSync(report: ScheduleSyncReport): Promise<void>;
}

export interface CommissioningHost {
  createId(): string;
  /** Persistently takes `elementCount` consecutive addresses and returns the first. */
  allocateUnicastAddress(elementCount: number): Promise<number>;
  /** Resolves once the record and its device key would survive a crash. */
  addDevice(device: DeviceCreate): Promise<void>;
}
