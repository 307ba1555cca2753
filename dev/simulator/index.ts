export {
  type DeviceChanges,
  type DeviceSpec,
  type DeviceType,
  type ProvisioningSpec,
} from './deviceSpec';
export { getDeviceComposition } from './node/compositions';
export { createSimulator, type Simulator } from './simulator';
export type * from './types';
