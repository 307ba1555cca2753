import { UNGROUPED_ID } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { type ReactElement, useMemo } from 'react';

import { formatNumber, GroupOptions, SearchField, SelectField } from '../../../components';
import { useRecords } from '../../../data';
import { type DeviceList, LAST_CHANGE } from './useDeviceList';

const t = i18n.getFixedT(null, 'devices');

const DEVICE_STATUSES = [
  'online',
  'offline',
  'failed',
  'provisioning',
  'unprovisioned',
  'waiting',
  'subscriptionListFull',
  'removalPending',
] as const;

const STATUS_OPTIONS = [
  { status: '', label: t('list.allStatuses') },
  ...DEVICE_STATUSES.map((status) => ({ status, label: t(`statuses.${status}`) })),
  { status: LAST_CHANGE, label: 'Your last change' },
];

export function FilterFields({
  list: { filters, updateFilters, allRows },
}: {
  list: DeviceList;
}): ReactElement {
  const { groups } = useRecords();
  const types = useMemo(() => [...new Set(allRows.map(({ type }) => type))].sort(), [allRows]);
  return (
    <div className="flex flex-1 gap-2 max-xl:basis-full">
      <SearchField
        label="Search by name or device ID"
        className="flex-1"
        value={filters.query}
        onChange={(query) => updateFilters({ query })}
      />
      <SelectField
        isLabelHidden
        label={t('list.groupFilter')}
        className="w-52"
        value={filters.group}
        onChange={(event) => updateFilters({ group: event.target.value })}
      >
        <option value="">{t('list.allGroups')}</option>
        <option value={UNGROUPED_ID}>{t('ungrouped')}</option>
        <GroupOptions groups={groups} />
      </SelectField>
      <SelectField
        isLabelHidden
        label="Filter by type"
        className="w-40"
        value={filters.type}
        onChange={(event) => updateFilters({ type: event.target.value })}
      >
        <option value="">All types</option>
        {types.map((type) => (
          <option key={type}>{type}</option>
        ))}
      </SelectField>
    </div>
  );
}

export function StatusChips({
  list: { filters, updateFilters, rowsByStatus },
}: {
  list: DeviceList;
}): ReactElement {
  return (
    <div role="group" aria-label="Filter by state" className="flex flex-wrap gap-2">
      {STATUS_OPTIONS.filter(
        ({ status }) => rowsByStatus.has(status) || status === filters.status,
      ).map(({ status, label }) => (
        <button
          key={status}
          type="button"
          className="chip"
          aria-pressed={status === filters.status}
          onClick={() => updateFilters({ status })}
        >
          {label}{' '}
          <span className="font-medium">{formatNumber(rowsByStatus.get(status)?.length ?? 0)}</span>
        </button>
      ))}
    </div>
  );
}
