export * from './builtInEffects';
export * from './effectChange';
export * from './effectSchema';
export * from './frame';
export * from './holidayEffects';
export * from './keyframes';
export * from './lightStateColors';
export * from './randomize';
