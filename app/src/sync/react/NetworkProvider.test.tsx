import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { type ApiServer, seedSession, startApiServer } from '../../../../test/api-server';
import { buildGroup, NETWORK_ID } from '../../../../test/factories';
import { MemoryStorage } from '../../../../test/support/memoryStorage';
import { type PlatformServices, ServicesContext } from '../../services';
import { acquireSyncEngine, NetworkProvider, SyncProvider, useRecords, useSyncState } from '..';

const [porch, roofline] = [buildGroup({ name: 'Porch' }), buildGroup()];
let server: ApiServer;
let services: PlatformServices;

configure({ asyncUtilTimeout: 30_000 });

function GroupName({ groupId }) {
  return <Text>{useRecords((records) => records.groups[groupId]).name}</Text>;
}

function Groups({ onRooflineRender }) {
  const sessionStatus = useSyncState((state) => state.sessionStatus);
  if (sessionStatus !== 'signedIn') return <Text>{sessionStatus}</Text>;
  return (
    <NetworkProvider networkId={NETWORK_ID} fallback={<Text>Fallback</Text>}>
      <GroupName groupId={porch.id} />
      <Profiler id="roofline" onRender={onRooflineRender}>
        <GroupName groupId={roofline.id} />
      </Profiler>
    </NetworkProvider>
  );
}

async function renderGroups() {
  server = await startApiServer();
  services = { apiUrl: server.url, secureStorage: new MemoryStorage() };
  const [owner, member] = [server.seedUser(), server.seedUser()];
  const onRooflineRender = jest.fn();
  server.seedNetwork({
    members: { [owner.user.id]: 'owner', [member.user.id]: 'member' },
    groups: [porch, roofline],
  });
  await seedSession({ storage: AsyncStorage, secureStorage: services.secureStorage }, member);
  render(
    <ServicesContext value={services}>
      <SyncProvider>
        <Groups onRooflineRender={onRooflineRender} />
      </SyncProvider>
    </ServicesContext>,
  );
  await screen.findByText('Porch');
  return { userId: member.user.id, onRooflineRender };
}

afterEach(async () => {
  await acquireSyncEngine(services).release();
  await server.close();
  await AsyncStorage.clear();
});

test('a changed record renders only the components that select it', async () => {
  const { onRooflineRender } = await renderGroups();

  server.applyEdit(NETWORK_ID, {
    kind: 'updateGroup',
    groupId: porch.id,
    changes: { name: 'Deck' },
  });

  await screen.findByText('Deck');
  expect(onRooflineRender).toHaveBeenCalledTimes(1);
});

test('the fallback replaces the screens of a network that the user was removed from', async () => {
  const { userId } = await renderGroups();

  server.setRole(NETWORK_ID, userId, null);

  expect(await screen.findByText('Fallback')).toBeOnTheScreen();
});

test("the background task shares the mounted app's engine and leaves it running", async () => {
  const { userId } = await renderGroups();
  const { engine, release } = acquireSyncEngine(services);

  await release();

  expect(engine.store.getState().user.id).toBe(userId);
});
