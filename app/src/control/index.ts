export {
  type LightCommands,
  type SetStateOptions,
  useLightCommands,
  useUnsentCommand,
} from './commandHooks';
export type { UnsentCommand, UnsentReason } from './commandRouter';
export { useBluetooth, useControlPath, useIsConnecting, useReconciler } from './connectionHooks';
export type { ControlPath } from './controlPath';
export { ControlProvider } from './ControlProvider';
export { runBackgroundSync } from './runBackgroundSync';
export {
  useDeviceHealth,
  useGetDeviceState,
  useHasManualChange,
  useHasMixedLights,
  useLightState,
  useOfflineDeviceCount,
} from './statusHooks';
export { type CommissioningActions, useCommissioning } from './useCommissioning';
export { useNetworkPath } from './useNetworkPath';
