import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Role } from '@eavelight/api';
import { sampleSize } from 'es-toolkit';

import { buildConfiguration } from '../../factories';
import { waitUntil } from '../../support/waitUntil';
import { describeContract, expectError, expectSchema } from './describeContract';

const INVITE_ALPHABET = [...'ABCDEFGHJKMNPQRSTUVWXYZ23456789'];

describeContract((context) => {
  async function createInvite(role: Role, isHandover = false) {
    const invite = {
      id: randomUUID(),
      code: sampleSize(INVITE_ALPHABET, 8).join(''),
      role,
      isHandover,
    };
    expectSchema('Membership', await context.api.createInvite(context.networkId, invite));
    return invite;
  }

  async function addMember(role: Role, isHandover = false) {
    const { id: membershipId, code } = await createInvite(role, isHandover);
    const account = await context.signIn();
    await account.api.acceptInvite({ code });
    return { ...account, membershipId };
  }

  test('an invite code works once, as people type it', async () => {
    const { code } = await createInvite('member');
    const [first, second] = [await context.signIn(), await context.signIn()];

    const network = await first.api.acceptInvite({
      code: ` ${code.toLowerCase().replace(/.{4}/, '$&-')} `,
    });

    expect(network).toMatchObject({
      id: context.networkId,
      role: 'member',
      permissions: ['control'],
    });
    await expectError(second.api.acceptInvite({ code }), 410, 'invite_used');
  });

  test('an unknown code and a second membership are refused', async () => {
    const { code } = await createInvite('member');

    await expectError(context.api.acceptInvite({ code: 'AAAAAAAA' }), 404, 'invite_unknown');
    await expectError(context.api.acceptInvite({ code }), 409, 'already_member');
  });

  test('the member list has the pending invites until they are revoked', async () => {
    const { api, networkId, owner } = context;
    const { id, code } = await createInvite('installer');
    const list = await api.listMembers(networkId);
    expectSchema('MemberList', list);
    expect(list.members).toContainEqual(
      expect.objectContaining({ status: 'invited', inviteCode: code }),
    );

    await api.removeMember(networkId, id);

    expect(await api.listMembers(networkId)).toMatchObject({
      members: [{ email: owner.user.email }],
    });
  });

  test('a role change changes permissions and access to device keys', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();
    const installer = await addMember('installer');
    expect((await installer.api.getKeys(networkId)).deviceKeys).toHaveProperty(id);

    await api.updateMember(networkId, installer.membershipId, { role: 'member' });

    expect((await installer.api.getKeys(networkId)).deviceKeys).toEqual({});
    await expectError(
      installer.api.updateDevices(networkId, { devices: [{ id, name: 'Gable' }] }),
      403,
      'not_allowed',
    );
  });

  test('a handover makes the customer Owner and the creator Installer', async () => {
    const customer = await addMember('owner', true);

    expect(await customer.api.getNetwork(context.networkId)).toMatchObject({ role: 'owner' });
    expect(await context.api.getNetwork(context.networkId)).toMatchObject({
      role: 'installer',
      ownerId: customer.user.id,
    });
  });

  test('a handover promotes an existing member and ends the other open codes', async () => {
    const { api, networkId } = context;
    const customer = await addMember('member');
    const [handover, other] = [await createInvite('owner', true), await createInvite('owner')];
    const { code } = await api.createPairingCode(networkId);

    const network = await customer.api.acceptInvite({ code: handover.code });

    expect(network.role).toBe('owner');
    await expectError(api.acceptInvite({ code: other.code }), 404, 'invite_unknown');
    await expectError(api.pairGateway({ code, name: 'Van' }), 400, 'invalid_code');
  });

  test('an owner who leaves cannot return with an invite of another owner', async () => {
    const coOwner = await addMember('owner');
    const { code } = await createInvite('member');

    await coOwner.api.leaveNetwork(context.networkId);

    await expectError(coOwner.api.acceptInvite({ code }), 404, 'invite_unknown');
  });

  test('an invite can be repeated, but its code and role are fixed', async () => {
    const { api, networkId } = context;
    const invite = await createInvite('member');

    expect(await api.createInvite(networkId, invite)).toMatchObject({ inviteCode: invite.code });
    await expectError(
      api.createInvite(networkId, { ...invite, id: randomUUID() }),
      409,
      'conflict',
    );
    await expectError(api.updateMember(networkId, invite.id, { role: 'owner' }), 404, 'not_found');
  });

  test('a removal notifies the member and then closes their socket', async () => {
    const member = await addMember('member');
    const events = await context.recordEvents(member.token);

    await context.api.removeMember(context.networkId, member.membershipId);

    await waitUntil(() => expect(events).toEqual([['networks', {}], ['disconnect']]));
  });

  test('a removal disables the webhook tokens that the person saw', async () => {
    const { api, networkId } = context;
    const other = await addMember('owner');
    const { token } = await other.api.createIntegration(networkId, {
      id: randomUUID(),
      kind: 'voice',
    });

    await api.removeMember(networkId, other.membershipId);

    await expectError(api.callVoiceHook(token, { phrase: 'lights on' }), 401, 'unauthenticated');
  });

  test('a repeated removal changes the keys once', async () => {
    const { api, networkId } = context;
    const { membershipId } = await addMember('member');

    await api.removeMember(networkId, membershipId);
    await api.removeMember(networkId, membershipId);

    expect(await api.getNetwork(networkId)).toMatchObject({ keyGeneration: 1 });
  });

  test('anyone but the last owner can leave', async () => {
    const member = await addMember('member');

    await expectError(context.api.leaveNetwork(context.networkId), 409, 'last_owner');
    await expectError(context.api.deleteUser(), 409, 'last_owner');
    await member.api.leaveNetwork(context.networkId);

    expect(await member.api.listNetworks()).toEqual({ networks: [] });
  });

  test('a deleted account starts empty when its address signs in again', async () => {
    await context.api.deleteUser();

    const { api } = await context.signIn(context.owner.user.email);

    await expectError(context.api.getUser(), 401, 'unauthenticated');
    expect(await api.listNetworks()).toEqual({ networks: [] });
  });

  test('a removal starts a Key Refresh that waits for each device unless it is skipped', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();
    const member = await addMember('member');

    await api.removeMember(networkId, member.membershipId);
    await expectError(member.api.getKeys(networkId), 404, 'not_found');
    expect(await api.getNetwork(networkId)).toMatchObject({
      keyGeneration: 1,
      keyRefresh: { phase: 1 },
    });

    await api.saveConfigurations(networkId, {
      configurations: [buildConfiguration({ id, keyGeneration: 1, keyPhase: 1 })],
    });
    expect(await api.getNetwork(networkId)).toMatchObject({ keyRefresh: { phase: 2 } });

    await api.skipKeyRefreshDevices(networkId, { deviceIds: [id] });
    expect(await api.getNetwork(networkId)).toMatchObject({ keyRefresh: null });
  });

  test('a removal during a Key Refresh queues another', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();
    for (const member of [await addMember('member'), await addMember('installer')]) {
      await member.api.leaveNetwork(networkId);
    }
    expect(await api.getNetwork(networkId)).toMatchObject({
      keyRefresh: { isAnotherQueued: true },
    });

    await api.skipKeyRefreshDevices(networkId, { deviceIds: [id] });

    expect(await api.getNetwork(networkId)).toMatchObject({
      keyGeneration: 2,
      keyRefresh: { phase: 1, skippedDeviceIds: [], isAnotherQueued: false },
    });
  });

  test('a device that is uploaded with old keys does not block phase 2', async () => {
    const { api, networkId } = context;
    const { id } = await context.createDevice();
    const acknowledgePhase = (keyPhase: 1 | 2) =>
      api.saveConfigurations(networkId, {
        configurations: [buildConfiguration({ id, keyGeneration: 1, keyPhase })],
      });
    await api.removeMember(networkId, (await addMember('member')).membershipId);
    await acknowledgePhase(1);
    await context.createDevice({ meshAddress: 100, keyGeneration: 0 });

    await acknowledgePhase(2);

    expect(await api.getNetwork(networkId)).toMatchObject({
      deviceCount: 2,
      keyRefresh: { phase: 3 },
    });
  });

  test('a photo can be fetched until it is deleted', async () => {
    const { api, networkId } = context;
    const form = new FormData();
    form.append('photo', new Blob([await readFile('app/assets/icon.png')]), 'house.png');

    expect(await api.savePhoto(networkId, form)).toMatchObject({
      photoVersion: expect.any(String),
    });
    expect((await api.getPhoto(networkId)).byteLength).toBeGreaterThan(0);

    await api.deletePhoto(networkId);
    await expect(api.getPhoto(networkId)).rejects.toMatchObject({ status: 404 });
  });
});
