import type { ActivityPage, InviteCreate, Membership, Network, Role } from '../generated/schema';
import { buildPath, type PageQuery, type RequestOptions, type SendRequest } from '../sendRequest';

export interface SharingRoutes {
  listMembers(networkId: string, options?: RequestOptions): Promise<{ members: Membership[] }>;
  updateMember(
    networkId: string,
    membershipId: string,
    data: { role: Role },
    options?: RequestOptions,
  ): Promise<void>;
  removeMember(networkId: string, membershipId: string, options?: RequestOptions): Promise<void>;
  leaveNetwork(networkId: string, options?: RequestOptions): Promise<void>;
  createInvite(
    networkId: string,
    data: InviteCreate,
    options?: RequestOptions,
  ): Promise<Membership>;
  acceptInvite(data: { code: string }, options?: RequestOptions): Promise<Network>;
  skipKeyRefreshDevices(
    networkId: string,
    data: { deviceIds: string[] },
    options?: RequestOptions,
  ): Promise<void>;
  getActivity(
    networkId: string,
    params: PageQuery,
    options?: RequestOptions,
  ): Promise<ActivityPage>;
  getPhoto(networkId: string, options?: RequestOptions): Promise<ArrayBuffer>;
  savePhoto(networkId: string, data: FormData, options?: RequestOptions): Promise<Network>;
  deletePhoto(networkId: string, options?: RequestOptions): Promise<void>;
}

export function createSharingRoutes(send: SendRequest): SharingRoutes {
  return {
    listMembers: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/members`, options),
    updateMember: (networkId, membershipId, data, options) =>
      send('PATCH', buildPath`/networks/${networkId}/members/${membershipId}`, {
        data,
        ...options,
      }),
    removeMember: (networkId, membershipId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/members/${membershipId}`, options),
    leaveNetwork: (networkId, options) =>
      send('POST', buildPath`/networks/${networkId}/leave`, options),
    createInvite: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/invites`, { data, ...options }),
    acceptInvite: (data, options) => send('POST', '/invites/accept', { data, ...options }),
    skipKeyRefreshDevices: (networkId, data, options) =>
      send('POST', buildPath`/networks/${networkId}/key-refresh/skip`, { data, ...options }),
    getActivity: (networkId, params, options) =>
      send('GET', buildPath`/networks/${networkId}/activity`, { params, ...options }),
    getPhoto: (networkId, options) =>
      send('GET', buildPath`/networks/${networkId}/photo`, {
        responseType: 'arraybuffer',
        ...options,
      }),
    savePhoto: (networkId, data, options) =>
      send('PUT', buildPath`/networks/${networkId}/photo`, {
        data,
        contentType: 'multipart/form-data',
        ...options,
      }),
    deletePhoto: (networkId, options) =>
      send('DELETE', buildPath`/networks/${networkId}/photo`, options),
  };
}
