import type { Device, NetworkStatus } from '@eavelight/api';
import type { DisplayedState } from '@eavelight/core';

export type Health = Pick<Device, 'state' | 'lastSeenAt'>;

/** By device ID. */
export interface LiveStatus {
  health: ReadonlyMap<string, Health>;
  lightStates: ReadonlyMap<string, DisplayedState>;
}

export const EMPTY_STATUS: LiveStatus = { health: new Map(), lightStates: new Map() };

function applyReports<Report extends { deviceIds: string[] }, Value>(
  values: ReadonlyMap<string, Value>,
  reports: readonly Report[],
  getValue: (report: Report, previousValue: Value | undefined) => Value,
): ReadonlyMap<string, Value> {
  if (reports.length === 0) return values;
  const updatedValues = new Map(values);
  for (const report of reports) {
    for (const id of report.deviceIds) updatedValues.set(id, getValue(report, values.get(id)));
  }
  return updatedValues;
}

/** The server sends only the latest report for each device, so `update` always wins. */
export function applyStatusUpdate(status: LiveStatus, update: NetworkStatus): LiveStatus {
  return {
    health: applyReports(status.health, update.health, ({ state, observedAt }, previous) => ({
      state,
      lastSeenAt: state === 'online' ? observedAt : (previous?.lastSeenAt ?? null),
    })),
    lightStates: applyReports(
      status.lightStates,
      update.lightStates,
      ({ state, changedAt, isManual }) => ({ state, isManual, changedAt: Date.parse(changedAt) }),
    ),
  };
}
