import type { NetworkOverview } from '@eavelight/api';
import { isGatewayReady } from '@eavelight/core';
import { formatValidUntil, type Tone } from '@eavelight/core/text';
import { millisecondsInWeek } from 'date-fns/constants';
import { compact, sortBy } from 'es-toolkit';
import type { IconType } from 'react-icons';
import { IoAlarm, IoAlertCircle, IoFlashOff, IoHardwareChip, IoHourglass } from 'react-icons/io5';

import { formatCount } from '../../components';
import { describeGateway } from './networkText';

const TONES_BY_SEVERITY: Tone[] = ['danger', 'warning', 'info'];

interface Alert {
  tone: Tone;
  icon: IconType;
  label: string;
  hint: string;
  /** Relative to the network's page. */
  path: string;
}

export type NetworkAlert = Alert & Pick<NetworkOverview, 'network'>;

function getOverviewAlerts(overview: NetworkOverview, now: number): Alert[] {
  const {
    network,
    offlineDeviceCount,
    failedDeviceCount,
    failedScheduleCount,
    pendingScheduleCount,
  } = overview;
  const validUntil = overview.scheduleValidUntil
    ? Date.parse(overview.scheduleValidUntil)
    : Infinity;
  return compact<Alert | false>([
    network.gateway !== null &&
      !isGatewayReady(network) && {
        ...describeGateway(network),
        icon: IoHardwareChip,
        hint: network.gateway.isOnline
          ? 'Move it closer to a light that has power.'
          : 'Check its power and internet.',
        path: 'devices',
      },
    failedScheduleCount > 0 && {
      tone: 'danger',
      icon: IoAlarm,
      label: `${formatCount(failedScheduleCount, 'schedule')} couldn’t be sent`,
      hint: 'Some lights didn’t answer.',
      path: 'schedules',
    },
    failedDeviceCount > 0 && {
      tone: 'danger',
      icon: IoAlertCircle,
      label: `Setup failed on ${formatCount(failedDeviceCount, 'device')}`,
      hint: 'Reset and retry in the app.',
      path: 'devices?status=failed',
    },
    offlineDeviceCount > 0 && {
      tone: 'warning',
      icon: IoFlashOff,
      label: `${formatCount(offlineDeviceCount, 'device')} offline`,
      hint: 'Check the power.',
      path: 'devices?status=offline',
    },
    validUntil < now + millisecondsInWeek && {
      tone: 'warning',
      icon: IoHourglass,
      label: `Schedule dates ${validUntil < now ? 'ran' : 'run'} out on ${formatValidUntil(validUntil, network.timezone)}`,
      hint: 'Open the app on site to extend them.',
      path: 'schedules',
    },
    pendingScheduleCount > 0 &&
      !isGatewayReady(network) && {
        tone: 'info',
        icon: IoAlarm,
        label: `${formatCount(pendingScheduleCount, 'schedule')} waiting`,
        hint: 'Open the app on site.',
        path: 'schedules',
      },
  ]);
}

/** What someone has to act on, most severe first. */
export function getAlerts(overviews: readonly NetworkOverview[], now: number): NetworkAlert[] {
  const alerts = overviews.flatMap((overview) =>
    getOverviewAlerts(overview, now).map((alert) => ({ ...alert, network: overview.network })),
  );
  return sortBy(alerts, [({ tone }) => TONES_BY_SEVERITY.indexOf(tone)]);
}
