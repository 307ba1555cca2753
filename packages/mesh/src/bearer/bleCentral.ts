/** Why the radio can or cannot be used. `locationOff` occurs only on Android 11 and earlier. */
export type BluetoothState =
  | 'ready'
  | 'unknown'
  | 'poweredOff'
  | 'permissionRequired'
  | 'permissionDenied'
  | 'locationOff'
  | 'unsupported';

/** The two GATT services of Bluetooth Mesh. */
export type MeshService = 'provisioning' | 'proxy';

export interface MeshServiceUuids {
  service: string;
  dataIn: string;
  dataOut: string;
}

/** 16-bit UUIDs, from Mesh Protocol 1.1, sections 7.1 and 7.2. */
export const MESH_SERVICE_UUIDS: Record<MeshService, MeshServiceUuids> = {
  provisioning: { service: '1827', dataIn: '2adb', dataOut: '2adc' },
  proxy: { service: '1828', dataIn: '2add', dataOut: '2ade' },
};

export interface Advertisement {
  /** Platform handle for `connect`. It does not identify a node across phones or resets. */
  peripheralId: string;
  localName: string | null;
  rssi: number;
  service: MeshService;
  serviceData: Uint8Array;
}

export interface ConnectOptions {
  service: MeshService;
  /** Discards the platform's cached GATT table, which is stale after provisioning or Node Reset. */
  refreshGatt: boolean;
  onNotification: (value: Uint8Array) => void;
  /** Called at most once, and not for a disconnection requested through `disconnect`. */
  onDisconnect: () => void;
}

export interface GattConnection {
  /** The negotiated ATT MTU. */
  readonly mtu: number;
  /** Writes without response to Data In. The caller serializes writes and applies a timeout. */
  write(value: Uint8Array): Promise<void>;
  /** Always resolves, within seconds: reconnecting and commissioning wait for it. */
  disconnect(): Promise<void>;
}

/** The radio: react-native-ble-plx on a phone, BlueZ on a gateway. */
export interface BleCentral {
  getState(): Promise<BluetoothState>;
  /** Returns the unsubscribe function. */
  subscribeToState(listener: (state: BluetoothState) => void): () => void;
  /** Shows the system permission prompt if it can still be shown, and returns the new state. */
  requestPermission(): Promise<BluetoothState>;
  /**
   * Reports advertisements of both mesh services, duplicates included, until the returned function
   * or `onError` is called. Platforms run one scan at a time, so callers share it.
   */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Resolves once notifications on Data Out are enabled; rejects on failure or timeout. */
  connect(peripheralId: string, options: ConnectOptions): Promise<GattConnection>;
}
