export { pixelModel } from './pixelModel';
