export * from './createId';
export * from './liveStatus';
export * from './liveUpdates';
export * from './openNetwork';
export * from './queries';
export * from './queryClient';
export * from './session';
export * from './useCatalogs';
