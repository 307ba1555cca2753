export * from './deviceSync';
export * from './filterByName';
export * from './lightState';
export * from './limits';
export * from './memoize';
export * from './names';
export * from './targets';
