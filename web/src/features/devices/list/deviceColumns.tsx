import { formatTimeAgo, i18n, STATUS_TONES } from '@eavelight/core/text';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';

import {
  Badge,
  defineColumn,
  StatusDot,
  TextCell,
  TitleCell,
  useCurrentTime,
} from '../../../components';
import type { DeviceRow } from './deviceRows';

const t = i18n.getFixedT(null, 'devices');

function LastSeenCell({ lastSeenAt }: Pick<DeviceRow, 'lastSeenAt'>): ReactElement {
  const now = useCurrentTime();
  const text = lastSeenAt === null ? t('detail.neverSeen') : formatTimeAgo(lastSeenAt, now);
  return <TextCell isMuted text={upperFirst(text)} />;
}

function renderChangeStatus({ changeStatus }: DeviceRow): ReactElement {
  if (changeStatus === 'applied')
    return (
      <span className="flex items-center gap-1 text-muted">
        <IoCheckmark aria-hidden />
        Applied
      </span>
    );
  return (
    <Badge
      tone={STATUS_TONES[changeStatus]}
      label={changeStatus === 'waiting' ? 'Waiting' : t(`statuses.${changeStatus}`)}
    />
  );
}

export const DEVICE_COLUMNS = [
  defineColumn<DeviceRow>('Name', 'flex-1', ({ device }) => <TitleCell title={device.name} />),
  defineColumn<DeviceRow>('Groups', 'flex-1', ({ groupNames }) => (
    <TextCell isMuted={!groupNames} text={groupNames || t('ungrouped')} />
  )),
  defineColumn<DeviceRow>('Type', 'w-44 max-xl:hidden', ({ type }) => (
    <TextCell isMuted text={type} />
  )),
  defineColumn<DeviceRow>('State', 'w-32', ({ state }) => (
    <StatusDot tone={STATUS_TONES[state]} label={t(`statuses.${state}`)} />
  )),
  defineColumn<DeviceRow>('Changes', 'w-36', renderChangeStatus),
  defineColumn<DeviceRow>('Last seen', 'w-32 max-xl:hidden', ({ lastSeenAt }) => (
    <LastSeenCell lastSeenAt={lastSeenAt} />
  )),
].map((column) => ({ ...column, enableSorting: true }));
