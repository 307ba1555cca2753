import type { NetworkRecords, Schedule } from '@eavelight/api';

import { getScheduleSyncStatus, type ScheduleSyncStatus } from '../../schedules';
import { getNameListValues } from '../formatNames';
import { i18n } from '../i18n';
import type { Tone } from '../tone';

const APPEARANCES = {
  checking: { tone: 'neutral', icon: 'ellipsis-horizontal' },
  synced: { tone: 'success', icon: 'checkmark' },
  viaGateway: { tone: 'success', icon: 'checkmark' },
  sending: { tone: 'warning', icon: 'sync' },
  waiting: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  removing: { tone: 'neutral', icon: 'trash-outline' },
  needsGateway: { tone: 'warning', icon: 'hardware-chip-outline' },
  expired: { tone: 'warning', icon: 'refresh' },
  disabled: { tone: 'neutral', icon: 'pause' },
  noLights: { tone: 'neutral', icon: 'bulb-outline' },
} as const;

type DisplayKind = keyof typeof APPEARANCES;

export interface StatusDisplay {
  badge: { label: string; tone: Tone; icon: (typeof APPEARANCES)[DisplayKind]['icon'] };
  explanation: string;
}

function getDisplayKind(status: ScheduleSyncStatus, hasControlPath: boolean): DisplayKind {
  if (status.kind === 'pending') return hasControlPath ? 'sending' : 'waiting';
  return status.kind === 'synced' && status.gatewayDeviceCount > 0 ? 'viaGateway' : status.kind;
}

interface StatusConditions {
  now: number;
  /** Whether `records` has its configurations. */
  isComplete: boolean;
  hasControlPath: boolean;
}

/** The sync state of `schedule` in the user's words. */
export function describeScheduleStatus(
  records: NetworkRecords,
  schedule: Schedule,
  { now, isComplete, hasControlPath }: StatusConditions,
): StatusDisplay {
  const t = i18n.getFixedT(null, 'schedules');
  const status = getScheduleSyncStatus(records, schedule, now);
  const { runningDeviceCount, deviceCount, failedDeviceIds } = status;
  const kind = isComplete ? getDisplayKind(status, hasControlPath) : 'checking';
  const isPartial = isComplete && runningDeviceCount > 0 && runningDeviceCount < deviceCount;
  const { names } = getNameListValues(failedDeviceIds.flatMap((id) => records.devices[id] ?? []));
  return {
    badge: {
      ...APPEARANCES[kind],
      label: isPartial
        ? t('badges.partial', { runningDeviceCount, deviceCount })
        : t(`badges.${kind}`),
    },
    explanation: t(`statuses.${kind}`, { names }),
  };
}
