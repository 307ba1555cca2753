export * from './calendar';
export * from './occurrences';
export * from './segments';
export * from './timeline';
export * from './timing';
export * from './transitions';
