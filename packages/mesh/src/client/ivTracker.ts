import {
  compareBeaconToState,
  createIvState,
  getDueIvStep,
  getTransmitIvIndex,
  isWithinRecoveryDistance,
  type IvAnnouncement,
  type IvState,
} from '../beacon/ivState';

export interface IvTrackerOptions {
  /** The last value passed to `persistIvState`. If null, the first beacon may be any distance ahead. */
  ivState: IvState | null;
  persistIvState: (state: IvState) => Promise<void>;
  /** Wall time in epoch milliseconds. Defaults to `Date.now`. */
  getTime?: () => number;
}

/**
 * The IV state of a proxy client. A client is offline for days and observes transitions late, so
 * it follows its proxies without the 96-hour and 192-hour limits, which the nodes enforce. It
 * starts a step of IV Update by announcing it, and adopts the step when a proxy's beacon does.
 */
export class IvTracker {
  state: IvState;
  private hasAuthenticatedBeacon: boolean;

  constructor(private readonly options: IvTrackerOptions) {
    this.state = options.ivState ?? { ivIndex: 0, isUpdateActive: false, changedAt: null };
    this.hasAuthenticatedBeacon = options.ivState !== null;
  }

  getTime(): number {
    return this.options.getTime?.() ?? Date.now();
  }

  /** Advances the state, if needed, so that the transmit IV index is at least `ivIndex`. */
  raiseTransmitIvIndex(ivIndex: number): void {
    if (getTransmitIvIndex(this.state) >= ivIndex) return;
    this.state = { ivIndex, isUpdateActive: false, changedAt: null };
  }

  handleBeacon(beacon: IvAnnouncement): void {
    const isFirstBeacon = !this.hasAuthenticatedBeacon;
    this.hasAuthenticatedBeacon = true;
    const isAdopted =
      compareBeaconToState(beacon, this.state) > 0 &&
      (isFirstBeacon || isWithinRecoveryDistance(beacon, this.state));
    if (isAdopted) this.state = createIvState(beacon, this.getTime());
    if (isAdopted || isFirstBeacon) {
      // A failed write is safe: the sequence reservation also records the transmit IV index, and
      // the next connection's beacon restores the rest.
      this.options.persistIvState(this.state).catch(() => undefined);
    }
  }

  /** What to announce to a proxy whose last beacon was `proxyBeacon`, or null if nothing is due. */
  getAnnouncement(proxyBeacon: IvAnnouncement, seq: number): IvAnnouncement | null {
    const { state } = this;
    if (compareBeaconToState(proxyBeacon, state) < 0) {
      return { ivIndex: state.ivIndex, isIvUpdateActive: state.isUpdateActive };
    }
    return getDueIvStep(state, seq, this.getTime());
  }
}
