export * from './builtInEffects';
export * from './frame';
export * from './holidayEffects';
export * from './lightStateColors';
export * from './spread';
