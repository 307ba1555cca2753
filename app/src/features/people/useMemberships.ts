import { ApiError, type InviteCreate, type Membership, type Role } from '@eavelight/api';
import { sortByName } from '@eavelight/core';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { getRandomValues } from 'expo-crypto';
import { useEffect } from 'react';

import { useNetworkSync, usePermission, useRecords, useSyncEngine } from '../../sync';
import { generateInviteCode } from './inviteCode';

export type Member = Membership & { name: string };
export type Invite = Membership & { inviteCode: string; inviteExpiresAt: string };
type InviteOptions = Pick<InviteCreate, 'role' | 'isHandover'>;

export interface Memberships {
  members: Member[];
  invites: Invite[];
  ownerCount: number;
}

interface MembershipActions {
  /** Resolves to the invite's ID. */
  createInvite: (options: InviteOptions) => Promise<string>;
  changeRole: (membershipId: string, role: Role) => Promise<void>;
  /** Removes a member or revokes an invite. */
  removeMembership: (membershipId: string) => Promise<void>;
}

function getQueryKey(networkId: string): string[] {
  return ['memberships', networkId];
}

function groupMemberships(memberships: Membership[]): Memberships {
  const members = memberships
    .filter(({ status }) => status === 'active')
    .map((member) => ({ ...member, name: member.displayName ?? '' }));
  const [owners, others] = partition(sortByName(members), ({ role }) => role === 'owner');
  return {
    members: [...owners, ...others],
    invites: memberships.filter(
      (membership): membership is Invite => membership.status === 'invited',
    ),
    ownerCount: owners.length,
  };
}

/** Fetches only for an owner, and again whenever someone joins, leaves or changes role. */
export function useMemberships(): UseQueryResult<Memberships> {
  const { api } = useSyncEngine();
  const { networkId } = useNetworkSync();
  const queryClient = useQueryClient();
  const keyVersion = useRecords(({ network }) => network.keyVersion);

  useEffect(() => {
    void queryClient.invalidateQueries(
      { queryKey: getQueryKey(networkId) },
      { cancelRefetch: false },
    );
  }, [queryClient, networkId, keyVersion]);

  return useQuery({
    queryKey: getQueryKey(networkId),
    queryFn: async ({ signal }) => (await api.listMembers(networkId, { signal })).members,
    select: groupMemberships,
    enabled: usePermission('manage'),
  });
}

export function useMembershipActions(): MembershipActions {
  const { api, createId } = useSyncEngine();
  const networkSync = useNetworkSync();
  const queryClient = useQueryClient();
  const { networkId } = networkSync;
  const queryKey = getQueryKey(networkId);

  /** Applies an acknowledged write to the cache, so that it shows even if the refetch fails. */
  function updateCache(update: (memberships: Membership[]) => Membership[]): void {
    queryClient.setQueryData<Membership[]>(queryKey, (memberships = []) => update(memberships));
    void queryClient.invalidateQueries({ queryKey });
    void networkSync.pull();
  }

  function postInvite(options: InviteOptions): Promise<Membership> {
    const code = generateInviteCode((byteCount) => getRandomValues(new Uint8Array(byteCount)));
    return api.createInvite(networkId, { id: createId(), code, ...options });
  }

  return {
    async createInvite(options) {
      const invite = await postInvite(options).catch((error: unknown) => {
        const isCodeInUse = error instanceof ApiError && error.code === 'conflict';
        if (!isCodeInUse) throw error;
        return postInvite(options);
      });
      updateCache((memberships) => [...memberships.filter(({ id }) => id !== invite.id), invite]);
      return invite.id;
    },
    async changeRole(membershipId, role) {
      await api.updateMember(networkId, membershipId, { role });
      updateCache((memberships) =>
        memberships.map((entry) => (entry.id === membershipId ? { ...entry, role } : entry)),
      );
    },
    async removeMembership(membershipId) {
      await api.removeMember(networkId, membershipId);
      updateCache((memberships) => memberships.filter(({ id }) => id !== membershipId));
    },
  };
}
