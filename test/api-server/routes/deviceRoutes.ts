import type { DeviceConfiguration, DeviceCreate } from '@eavelight/api';
import { pick } from 'es-toolkit';

import { RouteError } from '../errors';
import type { HostedNetwork } from '../hostedNetwork';
import { advanceKeyRefresh } from '../keyRefresh';
import type { RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';
import { recordActivity } from './activityRoutes';

function checkAddressesFree(hosted: HostedNetwork, creation: DeviceCreate): void {
  const hasOverlap = Object.values(hosted.records.devices).some(
    ({ id, meshAddress, elementCount }) =>
      id !== creation.id &&
      meshAddress < creation.meshAddress + creation.elementCount &&
      creation.meshAddress < meshAddress + elementCount,
  );
  if (hasOverlap) throw new RouteError('address_conflict');
}

/** Keeps the fields that only a holder of the device key can change. */
function restrictReport(hosted: HostedNetwork, report: DeviceConfiguration): DeviceConfiguration {
  const storedFields = pick(hosted.records.configurations[report.id] ?? report, [
    'keyGeneration',
    'keyPhase',
    'completedSteps',
    'isSetUp',
    'groupAddresses',
    'rejectedGroupAddresses',
  ]);
  return { ...report, ...storedFields };
}

export function addDeviceRoutes(table: RouteTable, state: ServerState): void {
  table.addNetworkRoute('post', '/devices', 'commission', ({ hosted, readBody, user }) => {
    for (const creation of readBody('DeviceCreateBatch').devices) {
      const { deviceKey, ...device } = creation;
      hosted.checkNotDeleted('devices', device.id);
      checkAddressesFree(hosted, creation);
      hosted.keys.deviceKeys[device.id] = deviceKey;
      hosted.applyEdit({ kind: 'createDevice', device });
      recordActivity({ hosted, user }, 'deviceAdded', device.name);
    }
    hosted.incrementKeyVersion();
  });
  table.addNetworkRoute('patch', '/devices', 'commission', ({ hosted, readBody }) => {
    const { devices } = readBody('DeviceUpdateBatch');
    for (const { id } of devices) hosted.checkKnown('devices', id);
    if (devices.length > 0 && devices.every(({ id }) => hosted.isDeleted('devices', id))) {
      throw new RouteError('record_deleted');
    }
    hosted.applyEdit({ kind: 'updateDevices', devices });
  });
  table.addNetworkRoute('post', '/devices/remove', 'manage', ({ hosted, readBody }) => {
    hosted.applyEdit({ kind: 'removeDevices', ...readBody('DeviceRemoval') });
    hosted.incrementKeyVersion();
    advanceKeyRefresh(hosted);
  });
  table.addNetworkRoute('post', '/devices/confirm-reset', 'commission', ({ hosted, readBody }) => {
    hosted.applyEdit({ kind: 'confirmDeviceReset', ...readBody('DeviceResetConfirmation') });
    hosted.incrementKeyVersion();
  });
  table.addNetworkRoute('put', '/configurations', 'control', ({ hosted, membership, readBody }) => {
    const configurations = readBody('DeviceConfigurationBatch').configurations.map((report) =>
      membership.role === 'member' ? restrictReport(hosted, report) : report,
    );
    hosted.applyEdit({ kind: 'saveConfigurations', configurations });
    advanceKeyRefresh(hosted);
  });
  table.addNetworkRoute('get', '/status', 'control', ({ hosted }) => hosted.status);
  table.addNetworkRoute('post', '/status', 'control', ({ hosted, readBody }) =>
    state.reportStatus(hosted, readBody('NetworkStatus')),
  );
}
