export { acquireSyncEngine, getSyncEngine } from './acquireSyncEngine';
export { AllocationError } from './addresses/addressStore';
export type { Edit, EditOfKind, RecordEdit, RejectionCode, SyncNotice } from './edits/edit';
export type { NetworkSync, NewGroup, NewNetwork } from './network/networkSync';
export {
  NetworkProvider,
  useNetwork,
  useNetworkState,
  useNetworkSync,
  useOpenNetwork,
  usePermission,
  useRecords,
} from './react/NetworkProvider';
export { SyncProvider, useApi, useSyncEngine, useSyncState } from './react/SyncProvider';
export type { LoadProgress, NetworkState, SyncState } from './state';
export type { SyncEngine } from './syncEngine';
