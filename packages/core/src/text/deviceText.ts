import type { Device } from '@eavelight/api';

import { type DeviceStatus, LIMITS } from '../records';
import { formatTimeAgo } from './formatTimeAgo';
import { i18n } from './i18n';
import { parseWholeNumber } from './parseWholeNumber';
import type { devicesStrings } from './strings/devicesStrings';
import type { Tone } from './tone';

export const STATUS_TONES: Record<DeviceStatus, Tone> = {
  online: 'success',
  offline: 'warning',
  failed: 'danger',
  provisioning: 'info',
  unprovisioned: 'neutral',
  waiting: 'info',
  subscriptionListFull: 'warning',
  removalPending: 'neutral',
};

function getTypeKey(device: Device): keyof typeof devicesStrings.types {
  const { kind, capabilities } = device;
  if (kind !== 'light') return kind;
  if (device.pixelCount !== null) return 'pixel';
  if (capabilities.includes('rgb')) return capabilities.includes('cct') ? 'colorWhite' : 'color';
  if (capabilities.includes('cct')) return 'white';
  return capabilities.includes('dim') ? 'dimmable' : 'light';
}

export function describeDeviceType(device: Device): string {
  return i18n.t(`devices:types.${getTypeKey(device)}`);
}

/** Health is stamped with the system time, so `Clock` does not apply. */
export function describeLastSeen(lastSeenAt: string | null, currentTime = Date.now()): string {
  if (lastSeenAt === null) return i18n.t('devices:detail.neverSeen');
  return i18n.t('devices:detail.lastSeen', { timeAgo: formatTimeAgo(lastSeenAt, currentTime) });
}

/** Returns null unless `text` is a whole number from 1 to the limit, such as "150" or "1,000". */
export function parsePixelCount(text: string): number | null {
  const pixelCount = parseWholeNumber(text) ?? 0;
  return pixelCount >= 1 && pixelCount <= LIMITS.pixelCount ? pixelCount : null;
}
