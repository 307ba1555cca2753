import type { NetworkOverview } from '@eavelight/api';
import { isGatewayReady } from '@eavelight/core';
import type { Tone } from '@eavelight/core/text';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoAlarm, IoFlashOff, IoHardwareChip } from 'react-icons/io5';

import { formatCount, formatNumber, IconAvatar, StreetIllustration } from '../../components';

interface StatisticProps {
  icon: IconType;
  tone: Tone;
  value: string;
  label: string;
}

function Statistic({ icon, tone, value, label }: StatisticProps): ReactElement {
  return (
    <li className="flex items-center gap-3 px-5 py-3.5">
      <IconAvatar tone={tone} icon={icon} />
      <p>
        <b className="block text-heading">{value}</b> <span className="hint block">{label}</span>
      </p>
    </li>
  );
}

function describeRatio(
  healthyCount: number,
  totalCount: number,
): Pick<StatisticProps, 'tone' | 'value'> {
  if (totalCount === 0) return { tone: 'neutral', value: '0' };
  return {
    tone: healthyCount < totalCount ? 'warning' : 'success',
    value: `${formatNumber(healthyCount)} of ${formatNumber(totalCount)}`,
  };
}

export function SummaryCard({ overviews }: { overviews: NetworkOverview[] }): ReactElement {
  const networks = overviews.map(({ network }) => network);
  const deviceCount = sumBy(networks, (network) => network.deviceCount);
  const onlineCount = sumBy(overviews, (overview) => overview.onlineDeviceCount);
  const unavailableCount = sumBy(
    overviews,
    (overview) => overview.offlineDeviceCount + overview.failedDeviceCount,
  );
  const scheduleCount = sumBy(overviews, (overview) => overview.scheduleCount);
  const unsentCount = sumBy(
    overviews,
    (overview) => overview.pendingScheduleCount + overview.failedScheduleCount,
  );
  return (
    <section aria-label="Summary" className="card shrink-0 overflow-hidden">
      <div className="relative flex h-44 items-center overflow-hidden bg-preview bg-gradient-to-b from-preview to-[#221d52] px-6 text-white">
        <StreetIllustration className="absolute bottom-0 right-3 h-full w-[64%]" />
        <p className="relative">
          <b className="block text-display">{formatNumber(onlineCount)}</b>{' '}
          <span className="block font-semibold">
            of {formatCount(deviceCount, 'device')} online
          </span>{' '}
          <span className="text-secondary text-gray-300">
            in {formatCount(networks.length, 'network')}
          </span>
        </p>
      </div>
      <ul className="grid grid-cols-3 divide-x divide-divider">
        <Statistic
          icon={IoFlashOff}
          label="Offline or failed"
          tone={unavailableCount > 0 ? 'warning' : 'success'}
          value={formatNumber(unavailableCount)}
        />
        <Statistic
          icon={IoHardwareChip}
          label="Gateways online"
          {...describeRatio(
            networks.filter(isGatewayReady).length,
            networks.filter(({ gateway }) => gateway).length,
          )}
        />
        <Statistic
          icon={IoAlarm}
          label="Schedules up to date"
          {...describeRatio(scheduleCount - unsentCount, scheduleCount)}
        />
      </ul>
    </section>
  );
}
