import type { BluetoothState } from '@eavelight/mesh';

import type { DeviceType } from '../deviceSpec';
import type { DeviceSummary } from '../types';

export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = {
  colorWhite: 'Color and white',
  pixel: 'Pixel strip',
  rgb: 'Color only',
  white: 'White only',
  dim: 'Dimmable',
  fan: 'Fan',
};

export const BLUETOOTH_STATE_LABELS: Record<BluetoothState, string> = {
  ready: 'On',
  poweredOff: 'Off',
  permissionRequired: 'Permission not asked',
  permissionDenied: 'Permission denied',
  locationOff: 'Location off',
  unsupported: 'Unsupported',
  unknown: 'Starting',
};

export function formatStatus({ isPowered, output }: DeviceSummary): string {
  if (!isPowered) return 'No power';
  if (output.isBlinking) return 'Blinking';
  if (!output.isOn) return 'Off';
  const appearance = {
    color: output.color,
    white: `${output.kelvin}K`,
    dim: 'On',
    fan: 'Speed',
    effect: 'Effect',
  }[output.mode];
  return `${appearance} · ${output.brightness}%`;
}
