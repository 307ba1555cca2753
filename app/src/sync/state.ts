import type { ControllerLease, Network, NetworkKeys, NetworkRecords, User } from '@eavelight/api';

import type { SyncNotice } from './edits/edit';

export interface SyncState {
  sessionStatus: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  /** The e-mail address of the session that the server ended, until the next sign-in. */
  expiredEmail: string | null;
  /** Sorted by name, with queued edits applied. */
  networks: readonly Network[];
  /** `loading` and `failed` occur only while no list is cached. */
  networkListStatus: 'loading' | 'ready' | 'failed';
  /** The network that was shown last, while the user still belongs to it. */
  lastNetworkId: string | null;
  /** False without connectivity, and while the server does not answer. */
  isOnline: boolean;
  /** The user's edits that the server has not acknowledged. */
  pendingEditCount: number;
  notices: readonly SyncNotice[];
}

export const SIGNED_OUT_STATE: SyncState = {
  sessionStatus: 'signedOut',
  user: null,
  expiredEmail: null,
  networks: [],
  networkListStatus: 'loading',
  lastNetworkId: null,
  isOnline: true,
  pendingEditCount: 0,
  notices: [],
};

export interface LoadProgress {
  loadedDeviceCount: number;
  totalDeviceCount: number;
}

export interface NetworkState {
  /** `failed`: nothing is cached and the server is unreachable. The engine keeps retrying. */
  status: 'loading' | 'ready' | 'failed' | 'removed';
  /** Non-null while the whole network is being downloaded. */
  progress: LoadProgress | null;
  /**
   * The server's records with the queued edits applied. Non-null from the first `ready` on. The
   * network's `revision` and `updatedAt` advance only with another of its fields.
   */
  records: NetworkRecords | null;
  /**
   * False while `records` lacks its configurations, which load after the other tables, or the
   * contents of a corrupt cache chunk. Nothing may be reconciled from incomplete records.
   */
  isComplete: boolean;
  /** Includes the device keys that have not been uploaded. */
  keys: NetworkKeys | null;
  lease: ControllerLease | null;
  /** The server has no controller address left for this phone. */
  isRemoteOnly: boolean;
}

export const CLOSED_NETWORK_STATE: NetworkState = {
  status: 'loading',
  progress: null,
  records: null,
  isComplete: false,
  keys: null,
  lease: null,
  isRemoteOnly: false,
};
