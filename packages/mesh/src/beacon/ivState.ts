// Mesh Protocol 1.1, sections 3.11.5 (IV Update) and 3.11.6 (IV Index Recovery).
import type { SecureBeacon } from './secureBeacon';

const HOUR_MS = 3_600_000;
export const MIN_IV_STATE_DURATION_MS = 96 * HOUR_MS;
const MIN_RECOVERY_INTERVAL_MS = 192 * HOUR_MS;
const MAX_RECOVERY_DISTANCE = 42;
/** Half of the sequence numbers: the other half must last until the update ends. */
const IV_UPDATE_SEQ_THRESHOLD = 0x800000;

export interface IvState {
  ivIndex: number;
  isUpdateActive: boolean;
  /** Epoch milliseconds of the last transition. Null waives the minimum duration of the state. */
  changedAt: number | null;
  /** Epoch milliseconds of the last IV Index Recovery. */
  recoveredAt?: number;
}

/** The IV fields of a beacon. */
export type IvAnnouncement = Pick<SecureBeacon, 'ivIndex' | 'isIvUpdateActive'>;

/** A node may reset its sequence number only when this value increases. */
export function getTransmitIvIndex({ ivIndex, isUpdateActive }: IvState): number {
  return isUpdateActive ? Math.max(0, ivIndex - 1) : ivIndex;
}

/** Positive if `beacon` announces a later state than `state`, zero if it announces the same. */
export function compareBeaconToState(beacon: IvAnnouncement, state: IvState): number {
  return (
    beacon.ivIndex - state.ivIndex || Number(state.isUpdateActive) - Number(beacon.isIvUpdateActive)
  );
}

export function isWithinRecoveryDistance(beacon: IvAnnouncement, state: IvState): boolean {
  return beacon.ivIndex - state.ivIndex <= MAX_RECOVERY_DISTANCE;
}

/** The state of a node that adopts `beacon` at `nowMs`. */
export function createIvState(beacon: IvAnnouncement, nowMs: number): IvState {
  return { ivIndex: beacon.ivIndex, isUpdateActive: beacon.isIvUpdateActive, changedAt: nowMs };
}

/**
 * Applies an authenticated beacon to a node that listens continuously. Returns `state` itself if
 * the beacon is ignored.
 */
export function applyBeacon(state: IvState, beacon: IvAnnouncement, nowMs: number): IvState {
  if (compareBeaconToState(beacon, state) <= 0 || !isWithinRecoveryDistance(beacon, state))
    return state;
  const nextState = { ...state, ...createIvState(beacon, nowMs) };
  if (compareBeaconToState(getNextIvStep(state), nextState) === 0) {
    return hasElapsed(state.changedAt, MIN_IV_STATE_DURATION_MS, nowMs) ? nextState : state;
  }
  const canRecover = hasElapsed(state.recoveredAt ?? null, MIN_RECOVERY_INTERVAL_MS, nowMs);
  return canRecover ? { ...nextState, recoveredAt: nowMs } : state;
}

/** The step of IV Update that a node at sequence number `seq` must start now, if there is one. */
export function getDueIvStep(state: IvState, seq: number, nowMs: number): IvAnnouncement | null {
  if (!state.isUpdateActive && seq <= IV_UPDATE_SEQ_THRESHOLD) return null;
  return hasElapsed(state.changedAt, MIN_IV_STATE_DURATION_MS, nowMs) ? getNextIvStep(state) : null;
}

function getNextIvStep({ ivIndex, isUpdateActive }: IvState): IvAnnouncement {
  return isUpdateActive
    ? { ivIndex, isIvUpdateActive: false }
    : { ivIndex: ivIndex + 1, isIvUpdateActive: true };
}

function hasElapsed(startMs: number | null, durationMs: number, nowMs: number): boolean {
  return startMs === null || nowMs - startMs >= durationMs;
}
