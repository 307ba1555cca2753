export type { DeviceChanges, DeviceSpec, DeviceType, ProvisioningSpec } from '../deviceSpec';
export type * from '../types';
export { connectToSimulator, type SimulatorConnection } from './connectToSimulator';
export { createSimulatorControl, type SimulatorControl } from './control';
