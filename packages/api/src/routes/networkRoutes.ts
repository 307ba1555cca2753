import type {
  AddressBlock,
  AddressBlockRequest,
  ChangePage,
  ControllerLease,
  LeaseRequest,
  Network,
  NetworkCreate,
  NetworkKeys,
  NetworkOverview,
  NetworkUpdate,
} from '../generated/schema';
import { buildPath, type PageQuery, type RequestOptions, type SendRequest } from '../sendRequest';

export interface NetworkRoutes {
  listNetworks(options?: RequestOptions): Promise<{ networks: Network[] }>;
  getOverview(options?: RequestOptions): Promise<{ networks: NetworkOverview[] }>;
  createNetwork(data: NetworkCreate, options?: RequestOptions): Promise<Network>;
  getNetwork(networkId: string, options?: RequestOptions): Promise<Network>;
  updateNetwork(networkId: string, data: NetworkUpdate, options?: RequestOptions): Promise<Network>;
  deleteNetwork(networkId: string, options?: RequestOptions): Promise<void>;
  getChanges(networkId: string, params: PageQuery, options?: RequestOptions): Promise<ChangePage>;
  getKeys(networkId: string, options?: RequestOptions): Promise<NetworkKeys>;
  leaseController(
    networkId: string,
    controllerId: string,
    data: LeaseRequest,
    options?: RequestOptions,
  ): Promise<ControllerLease>;
  leaseAddressBlock(
    networkId: string,
    data: AddressBlockRequest,
    options?: RequestOptions,
  ): Promise<AddressBlock>;
}

export function createNetworkRoutes(send: SendRequest): NetworkRoutes {
  return {
    listNetworks: (options) => send('GET', '/networks', options),
    getOverview: (options) => send('GET', '/overview', options),
    createNetwork: (data, options) => send('POST', '/networks', { data, ...options }),
    getNetwork: (networkId, options) => send('GET', buildPath`/networks/${networkId}`, options),
    updateNetwork: (networkId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}`, { data, ...options }),
    deleteNetwork: (networkId, options) =>
      send('DELETE', buildPath`/networks/${networkId}`, options),
    getChanges: (networkId, params, options) =>
      send('GET', buildPath`/networks/${networkId}/changes`, { params, ...options }),
    getKeys: (networkId, options) => send('GET', buildPath`/networks/${networkId}/keys`, options),
    leaseController: (networkId, controllerId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/controllers/${controllerId}/lease`, {
        data,
        ...options,
      }),
    leaseAddressBlock: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/address-blocks`, { data, ...options }),
  };
}
