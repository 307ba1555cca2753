import { z } from 'zod';

import type { ApiClient } from './apiClient';
import type { DeviceConfiguration, DeviceUpdate, ScheduleSyncReport } from './generated/schema';
import type { RecordsDraft } from './recordsDraft';
import { SCHEMAS_BY_TABLE } from './recordSchemas';
import type { RequestOptions } from './sendRequest';

/** The edits that a controller makes, which a phone and a gateway both queue. */
export type ControllerEdit =
  | { kind: 'updateDevices'; devices: DeviceUpdate[] }
  | { kind: 'confirmDeviceReset'; deviceIds: string[] }
  | { kind: 'saveConfigurations'; configurations: DeviceConfiguration[] }
  | { kind: 'reportScheduleSync'; report: ScheduleSyncReport };

export const controllerEditSchema: z.ZodType<ControllerEdit> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('updateDevices'),
    devices: z.array(SCHEMAS_BY_TABLE.devices.partial().required({ id: true })),
  }),
  z.object({ kind: z.literal('confirmDeviceReset'), deviceIds: z.array(z.string()) }),
  z.object({
    kind: z.literal('saveConfigurations'),
    configurations: z.array(SCHEMAS_BY_TABLE.configurations),
  }),
  z.object({
    kind: z.literal('reportScheduleSync'),
    report: z.object({
      states: z.array(SCHEMAS_BY_TABLE.schedules.pick({ id: true, syncState: true })),
      removedIds: z.array(z.string()),
    }),
  }),
]);

/** The latest acknowledgment wins. */
function saveConfiguration(draft: RecordsDraft, configuration: DeviceConfiguration): void {
  if (!(configuration.id in draft.records.devices)) return;
  const current = draft.records.configurations[configuration.id];
  const isOutdated =
    current && Date.parse(current.acknowledgedAt) > Date.parse(configuration.acknowledgedAt);
  if (!isOutdated) draft.saveRecord('configurations', configuration);
}

function confirmDeviceReset(draft: RecordsDraft, deviceIds: string[]): void {
  for (const id of deviceIds) {
    if (draft.records.devices[id]?.isRemovalPending) draft.deleteDevice(id);
  }
}

function reportScheduleSync(draft: RecordsDraft, report: ScheduleSyncReport): void {
  for (const { id, syncState } of report.states) draft.updateRecord('schedules', id, { syncState });
  for (const id of report.removedIds) {
    if (draft.records.schedules[id]?.isRemovalPending) draft.deleteRecord('schedules', id);
  }
}

/** Predicts the server's result. Applying an edit twice equals applying it once. */
export function applyControllerEdit(draft: RecordsDraft, edit: ControllerEdit): void {
  switch (edit.kind) {
    case 'updateDevices':
      return edit.devices.forEach((changes) => draft.updateRecord('devices', changes.id, changes));
    case 'confirmDeviceReset':
      return confirmDeviceReset(draft, edit.deviceIds);
    case 'saveConfigurations':
      return edit.configurations.forEach((record) => saveConfiguration(draft, record));
    case 'reportScheduleSync':
      return reportScheduleSync(draft, edit.report);
  }
}

export function sendControllerEdit(
  api: ApiClient,
  networkId: string,
  edit: ControllerEdit,
  options?: RequestOptions,
): Promise<void> {
  switch (edit.kind) {
    case 'updateDevices':
      return api.updateDevices(networkId, { devices: edit.devices }, options);
    case 'confirmDeviceReset':
      return api.confirmDeviceReset(networkId, { deviceIds: edit.deviceIds }, options);
    case 'saveConfigurations':
      return api.saveConfigurations(networkId, { configurations: edit.configurations }, options);
    case 'reportScheduleSync':
      return api.reportScheduleSync(networkId, edit.report, options);
  }
}
