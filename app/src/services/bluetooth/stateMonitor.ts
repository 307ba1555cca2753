import { type BluetoothState, Emitter, SerialQueue } from '@eavelight/mesh';
import { AppState, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { createAndroidPermissions, createIosPermissions } from './permissions';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

/** Owns the manager, and combines its state with permissions and location services. */
export class StateMonitor {
  private manager: BleManager | null = null;
  private lastState: BluetoothState | null = null;
  private readonly changes = new Emitter<BluetoothState>();
  /** Prevents a slow read from publishing its result after a newer one. */
  private readonly readQueue = new SerialQueue();
  private readonly permissions =
    Platform.OS === 'android'
      ? createAndroidPermissions(Platform.Version)
      : createIosPermissions(() => this.getManager());

  /** Creates the manager on first use, because its constructor shows the iOS permission prompt. */
  getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange(this.refreshState);
    }
    return this.manager;
  }

  /** Also notifies subscribers if the state has changed. */
  readState(): Promise<BluetoothState> {
    return this.readQueue.run(async () => {
      const state =
        (await this.permissions.getBlockingState()) ??
        BLUETOOTH_STATES[await this.getManager().state()];
      if (state !== this.lastState) {
        this.lastState = state;
        this.changes.emit(state);
      }
      return state;
    });
  }

  async requestPermission(): Promise<BluetoothState> {
    await this.permissions.requestPermission();
    return this.readState();
  }

  /**
   * Permissions and location services change without an event, so they are read again when the
   * user returns from Settings (`change`) or closes Android's quick settings (`focus`).
   */
  subscribe(listener: (state: BluetoothState) => void): () => void {
    const unsubscribe = this.changes.subscribe(listener);
    const subscriptions = [AppState.addEventListener('change', this.refreshState)];
    if (Platform.OS === 'android')
      subscriptions.push(AppState.addEventListener('focus', this.refreshState));
    return () => {
      unsubscribe();
      for (const subscription of subscriptions) subscription.remove();
    };
  }

  /** If the read fails, subscribers keep the last state until the next event. */
  private readonly refreshState = (): void => {
    this.readState().catch(() => undefined);
  };
}
