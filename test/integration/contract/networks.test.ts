import { randomUUID } from 'node:crypto';

import { omit } from 'es-toolkit';

import { CREATOR_LEASE } from '../../../app/src/sync/addresses/addressStore';
import { createOwnedNetwork } from '../../../app/src/sync/edits/apply/accountEdits';
import { waitUntil } from '../../support/waitUntil';
import { describeContract, expectError, expectSchema } from './describeContract';

describeContract((context) => {
  test('a new network is listed as its offline creator predicts', async () => {
    const { id, name, timezone } = context.networkCreate;
    const ownerId = context.owner.user.id;
    const prediction = createOwnedNetwork({ id, name, timezone, ownerId, createdAt: '' });

    const list = await context.api.listNetworks();

    expectSchema('NetworkList', list);
    expect(list.networks).toMatchObject([
      omit(prediction, ['createdAt', 'updatedAt', 'revision', 'keyVersion']),
    ]);
  });

  test('creating a network again returns it', async () => {
    const network = await context.api.createNetwork(context.networkCreate);

    expect(await context.api.listNetworks()).toEqual({ networks: [network] });
  });

  test('a non-member gets 404', async () => {
    const { api } = await context.signIn();

    await expectError(api.getNetwork(context.networkId), 404, 'not_found');
  });

  test('an update is announced with its revision', async () => {
    const { api, networkId } = context;
    const events = await context.recordEvents();

    const network = await api.updateNetwork(networkId, { latitude: 39.74, longitude: -104.99 });

    expect(network).toMatchObject({ name: 'Front House', latitude: 39.74 });
    await waitUntil(() =>
      expect(events).toContainEqual(['revision', { networkId, revision: network.revision }]),
    );
  });

  test('an unknown time zone is named in the error', async () => {
    const creation = { ...context.networkCreate, id: randomUUID(), timezone: 'Mars/Olympus' };

    await expect(context.api.createNetwork(creation)).rejects.toMatchObject({
      status: 422,
      fields: [{ field: 'timezone' }],
    });
  });

  test('a write that is repeated with its idempotency key changes nothing', async () => {
    const { api, networkId } = context;
    const options = { idempotencyKey: randomUUID() };
    const firstResponse = await api.updateNetwork(networkId, { name: 'Cabin' }, options);
    await api.updateNetwork(networkId, { name: 'Lodge' });

    expect(await api.updateNetwork(networkId, { name: 'Cabin' }, options)).toEqual(firstResponse);
    expect(await api.getNetwork(networkId)).toMatchObject({ name: 'Lodge' });
  });

  test('deleting a network is announced', async () => {
    const events = await context.recordEvents();

    await context.api.deleteNetwork(context.networkId);

    await expectError(context.getRecords(), 404, 'not_found');
    await waitUntil(() => expect(events).toContainEqual(['networks', {}]));
  });

  test('the change feed is paged, and ends with an empty page at the same cursor', async () => {
    const { api, networkId } = context;
    const groupIds = [await context.createGroup(), await context.createGroup()];

    const first = await api.getChanges(networkId, { limit: 1 });
    const second = await api.getChanges(networkId, { cursor: first.cursor, limit: 1 });
    const third = await api.getChanges(networkId, { cursor: second.cursor });

    expectSchema('ChangePage', first);
    expect([first, second, third]).toMatchObject([
      { groups: [{ id: groupIds[0] }], hasMore: true },
      { groups: [{ id: groupIds[1] }], hasMore: false },
      { groups: [], cursor: second.cursor },
    ]);
  });

  test('a first load includes tombstones', async () => {
    const id = await context.createGroup();
    await context.api.deleteGroup(context.networkId, id);

    const page = await context.api.getChanges(context.networkId, {});

    expect(page).toMatchObject({ groups: [], tombstones: [{ kind: 'group', id }] });
  });

  test('the creator holds the lease that it uses offline', async () => {
    const { api, networkId, networkCreate } = context;
    const request = { ivIndex: 0, isRenewal: false };

    const otherLease = await api.leaseController(networkId, randomUUID(), request);

    expect(otherLease).toEqual({ ...CREATOR_LEASE, address: 0x7ffe });
    expect(await api.leaseController(networkId, networkCreate.controllerId, request)).toEqual(
      CREATOR_LEASE,
    );
  });

  test('a renewal extends a lease, and a higher IV index restarts it', async () => {
    const { api, networkId, networkCreate } = context;
    const requestLease = (ivIndex: number, isRenewal: boolean) =>
      api.leaseController(networkId, networkCreate.controllerId, { ivIndex, isRenewal });

    expect(await requestLease(0, true)).toEqual({ ...CREATOR_LEASE, sequenceEnd: 2 ** 19 });
    expect(await requestLease(3, false)).toEqual({ ...CREATOR_LEASE, ivIndex: 3 });
    expect(await api.getNetwork(networkId)).toMatchObject({ ivIndex: 3 });
  });

  test.each([
    { kind: 'unicast', start: 0x0201, end: 0x0401 },
    { kind: 'group', start: 0xc021, end: 0xc041 },
  ] as const)("the first leased $kind block follows the creator's", async (block) => {
    const request = { kind: block.kind, controllerId: randomUUID() };

    expect(await context.api.leaseAddressBlock(context.networkId, request)).toEqual(block);
  });

  test('activity is paged, newest first', async () => {
    const { api, networkId } = context;
    await context.createGroup();

    const first = await api.getActivity(networkId, { limit: 1 });
    const second = await api.getActivity(networkId, { cursor: first.cursor });

    expectSchema('ActivityPage', first);
    expect([first, second]).toMatchObject([
      {
        entries: [
          {
            action: 'groupCreated',
            subjectName: 'Roofline',
            actorName: context.owner.user.displayName,
          },
        ],
      },
      { entries: [{ action: 'networkCreated' }], cursor: null },
    ]);
  });
});
