export * from './hsv';
export * from './meshHsl';
export * from './rgb';
export * from './white';
