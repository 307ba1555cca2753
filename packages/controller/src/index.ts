export { getBackoffMs, waitWithTimeout, waitUntil } from './async';
export { getIds } from './collections';
export { type ControlledKind, splitByKind } from './commands/addressing';
export { CommandError } from './commands/commandError';
export { BLINK_SECONDS } from './commands/commandExecutor';
export { CommandQueue, isIntermediateCommand } from './commands/commandQueue';
export { getAffectedKinds, planStateChange } from './commands/planStateChange';
export { getRestoreCommands } from './commands/restoreCommands';
export type { Commissioner } from './commissioning/commissioner';
export { parseSetupCode } from './commissioning/setupCode';
export type {
  CommissioningFailure,
  CommissioningJob,
  CommissioningRequest,
  CommissioningStage,
  CommissioningState,
  DiscoveredDevice,
} from './commissioning/types';
export type { ControllerOptions } from './components';
export { type Controller, type ControllerState, createController } from './controller';
export { isPixelLight, isStandardColorLight } from './effects';
export type { CommissioningHost, ControllerHost } from './host';
export { advertisesGeneration } from './link/keyGenerations';
export { Scanner, type ScanResult } from './link/scanner';
export { getDeviceProfile } from './reconciler/deviceProfile';
export type { ReconcilerProgress } from './reconciler/progressTracker';
export { startMeshTimeReader } from './schedules/clocks/meshTimeReader';
export { type ObservedHealth, type StatusChange, StatusStore } from './status/statusStore';
export { startStatusUpload, type StatusUpload } from './status/statusUpload';
export * from './vendor';
