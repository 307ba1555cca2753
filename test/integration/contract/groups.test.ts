import { describeContract, expectSchema } from './describeContract';

describeContract((context) => {
  async function getGroup(groupId: string) {
    return (await context.getRecords()).groups[groupId];
  }

  test('the group list identifies the fans', async () => {
    const { api, networkId } = context;
    const [light, fan] = [await context.createDevice(), await context.createDevice()];
    const groupId = await context.createGroup({ deviceIds: [light.id, fan.id] });
    await api.updateDevices(networkId, { devices: [{ id: fan.id, kind: 'fan' }] });

    const groupList = await api.listGroups(networkId);

    expectSchema('GroupList', groupList);
    expect(groupList).toEqual({ groups: [await getGroup(groupId)], fanIds: [fan.id] });
  });

  test('a new group or zone gets a number if its name is in use', async () => {
    await context.createGroup({ name: 'Porch' });

    const groupId = await context.createGroup({ name: 'porch' });
    const zoneId = await context.createGroup({ name: 'Porch', kind: 'zone' });

    expect((await getGroup(groupId)).name).toBe('porch 2');
    expect((await getGroup(zoneId)).name).toBe('Porch 3');
  });

  test('a repeated creation keeps the name', async () => {
    const id = await context.createGroup({ name: 'Porch' });

    await context.createGroup({ id, name: 'Porch' });

    expect((await getGroup(id)).name).toBe('Porch');
  });

  test('a rename to a name in use gets a number, and its member changes apply', async () => {
    const { id: deviceId } = await context.createDevice();
    await context.createGroup({ name: 'Porch' });
    const groupId = await context.createGroup({ name: 'Deck' });

    const changes = { name: 'Porch', addDeviceIds: [deviceId] };
    await context.api.updateGroup(context.networkId, groupId, changes);

    expect(await getGroup(groupId)).toMatchObject({ name: 'Porch 2', deviceIds: [deviceId] });
  });

  test('a group can change the letter case of its own name', async () => {
    const groupId = await context.createGroup({ name: 'porch' });

    await context.api.updateGroup(context.networkId, groupId, { name: 'Porch' });

    expect((await getGroup(groupId)).name).toBe('Porch');
  });
});
