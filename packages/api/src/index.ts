export type * from './generated/schema';
export { type ApiClient, createApiClient } from './apiClient';
export { ApiError, type ApiErrorCode, isApiError } from './apiError';
export * from './controllerEdits';
export {
  createEmptyRecords,
  type NetworkRecords,
  type RecordTable,
  type RecordTables,
  TABLE_NAMES,
  type TableName,
} from './networkRecords';
export { pullChanges } from './pullChanges';
export * from './recordsDraft';
export * from './recordSchemas';
export * from './responseSchemas';
export { RetryingTask } from './retryingTask';
export { type ApiClientOptions, REQUEST_TIMEOUT_MS, type RequestOptions } from './sendRequest';
export {
  type ApiSocket,
  type ClientEvents,
  connectSocket,
  type ServerEvents,
  type SocketOptions,
} from './socket';
