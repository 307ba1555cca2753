import type { ApiClient } from '@eavelight/api';
import type { QueryClient } from '@tanstack/react-query';

import type { SyncDependencies } from '../dependencies';
import type { EditQueue } from '../edits/editQueue';
import type { NoticeList } from '../edits/noticeList';
import type { AccountStorage } from '../storage/accountStorage';
import type { NetworkList } from './networkList';
import type { Reachability } from './reachability';

/** What the networks of one signed-in user share. */
export interface AccountContext {
  userId: string;
  /** Bound to this session's token, and aborted when the session ends. */
  api: ApiClient;
  dependencies: SyncDependencies;
  networkList: NetworkList;
  notices: NoticeList;
  queryClient: QueryClient;
  queue: EditQueue;
  reachability: Reachability;
  /** Aborts when the session ends or the engine stops. */
  signal: AbortSignal;
  storage: AccountStorage;
}
