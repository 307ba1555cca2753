export { createEffectPlayer } from './effectPlayer';
export { isPixelLight, isStandardColorLight } from './lightSelection';
