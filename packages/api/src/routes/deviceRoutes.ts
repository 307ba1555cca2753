import type {
  BulkDeviceEdit,
  DeviceConfiguration,
  DeviceCreate,
  DeviceUpdate,
  NetworkStatus,
} from '../generated/schema';
import { buildPath, type RequestOptions, type SendRequest } from '../sendRequest';

export interface DeviceRoutes {
  createDevices(
    networkId: string,
    data: { devices: DeviceCreate[] },
    options?: RequestOptions,
  ): Promise<void>;
  updateDevices(
    networkId: string,
    data: { devices: DeviceUpdate[] },
    options?: RequestOptions,
  ): Promise<void>;
  removeDevices(
    networkId: string,
    data: { deviceIds: string[]; isForced: boolean },
    options?: RequestOptions,
  ): Promise<void>;
  confirmDeviceReset(
    networkId: string,
    data: { deviceIds: string[] },
    options?: RequestOptions,
  ): Promise<void>;
  bulkEditDevices(networkId: string, data: BulkDeviceEdit, options?: RequestOptions): Promise<void>;
  saveConfigurations(
    networkId: string,
    data: { configurations: DeviceConfiguration[] },
    options?: RequestOptions,
  ): Promise<void>;
  getStatus(networkId: string, options?: RequestOptions): Promise<NetworkStatus>;
  reportStatus(networkId: string, data: NetworkStatus, options?: RequestOptions): Promise<void>;
}

export function createDeviceRoutes(send: SendRequest): DeviceRoutes {
  return {
    createDevices: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/devices`, { data, ...options }),
    updateDevices: (networkId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/devices`, { data, ...options }),
    removeDevices: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/devices/remove`, { data, ...options }),
    confirmDeviceReset: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/devices/confirm-reset`, { data, ...options }),
    bulkEditDevices: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/devices/bulk-edit`, { data, ...options }),
    saveConfigurations: (networkId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/configurations`, { data, ...options }),
    getStatus: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/status`, options),
    reportStatus: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/status`, { data, ...options }),
  };
}
