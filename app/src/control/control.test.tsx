import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { act, cleanupAsync, configure, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { seedSession, startApiServer } from '../../../test/api-server';
import { mockConnectivity } from '../../../test/app/connectivity';
import { createTestServices } from '../../../test/app/testServices';
import { SimulatedNetwork } from '../../../test/controller';
import { buildGateway, buildLightState, buildSchedule } from '../../../test/factories';
import { ServicesContext } from '../services';
import { acquireSyncEngine, SyncProvider, useSyncState } from '../sync';
import {
  ControlProvider,
  runBackgroundSync,
  useBluetooth,
  useCommissioning,
  useControlPath,
  useHasManualChange,
  useLightCommands,
  useLightState,
  useNetworkPath,
  useOfflineDeviceCount,
} from '.';
import { getScanner } from './sharedScanner';

const focusedScreen = { isFocused: () => true, addListener: () => () => {} };

let server;
let lights;
let services;
let session;
let networkId;

configure({ asyncUtilTimeout: 30_000 });

async function createSite({ central, gateway = null, getSchedules = () => [] } = {}) {
  server = await startApiServer();
  lights = new SimulatedNetwork({
    devices: { A: 'pixel', B: 'colorWhite', Fan: 'fan' },
    groups: { Porch: ['A'], Patio: ['B', 'Fan'] },
    network: { gateway },
    simulator: { latency: 'none', startTime: Date.UTC(2027, 0, 15, 19) },
  });
  services = createTestServices(server.url, lights.simulator, central);
  session = server.seedUser();
  const { records, keys } = lights.backend;
  networkId = server.seedNetwork({
    members: { [session.user.id]: 'owner' },
    keys,
    network: records.network,
    devices: Object.values(records.devices),
    configurations: Object.values(records.configurations),
    groups: Object.values(records.groups),
    schedules: getSchedules(),
  }).id;
  mockConnectivity();
  await seedSession({ storage: AsyncStorage, secureStorage: services.secureStorage }, session);
}

function renderControlHook(useHook, { sibling = null, openNetworkId = networkId } = {}) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <SyncProvider>
        <ControlProvider networkId={openNetworkId}>
          <NavigationContext value={focusedScreen}>{children}</NavigationContext>
          {sibling}
        </ControlProvider>
      </SyncProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => ({ value: useHook(), path: useControlPath(), commands: useLightCommands() }),
    { wrapper },
  );
  return {
    result,
    waitForPath: (path) => waitFor(() => expect(result.current.path).toBe(path)),
    setState: (groupName, change, options) =>
      act(() => result.current.commands.setState(lights.getTarget(groupName), change, options)),
  };
}

async function closeApp() {
  await cleanupAsync();
  await acquireSyncEngine(services).release();
}

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
}

const usePorchState = () => useLightState(lights.getTarget('Porch'));
const getConnectionCount = () =>
  ['A', 'B', 'Fan'].reduce((count, name) => count + lights.getNode(name).connectionCount, 0);

afterEach(async () => {
  await closeApp();
  await server.close();
  lights.simulator.dispose();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe('light state', () => {
  it('renders only the dragged group', async () => {
    await createSite();
    const recordRender = jest.fn();
    function PatioCard() {
      recordRender(useLightState(lights.getTarget('Patio')));
      return null;
    }
    const app = renderControlHook(usePorchState, { sibling: <PatioCard /> });
    await app.waitForPath('local');
    recordRender.mockClear();
    for (const brightness of [10, 20, 30])
      await app.setState('Porch', { brightness }, { isFinal: brightness === 30 });
    expect(app.result.current.value.brightness).toBe(30);
    expect(recordRender).not.toHaveBeenCalled();
  });

  it("shows a group's lights as off while only its fan runs", async () => {
    await createSite();
    const patio = lights.getTarget('Patio');
    const app = renderControlHook(() => [
      useLightState(patio, 'light').on,
      useLightState(patio).on,
    ]);
    await app.waitForPath('local');
    await app.setState('Patio', { fanSpeed: 30 });
    expect(app.result.current.value).toEqual([false, true]);
  });

  it('counts as a manual change only where it overrides a schedule', async () => {
    await createSite({
      getSchedules: () => [buildSchedule({ groupIds: [lights.getGroup('Porch').id] })],
    });
    const app = renderControlHook(() => [
      useHasManualChange(lights.getTarget('Porch')),
      useHasManualChange(lights.getTarget('Patio')),
    ]);
    await app.waitForPath('local');
    for (const groupName of ['Porch', 'Patio']) await app.setState(groupName, { on: true });
    expect(app.result.current.value).toEqual([true, false]);
  });

  it('that changed offline is shown after a restart, and uploaded later', async () => {
    await createSite();
    const app = renderControlHook(usePorchState);
    await app.waitForPath('local');
    server.setFaultInjector(() => 'dropRequest');
    await app.setState('Porch', { brightness: 37 });
    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(entries.flat()).toContainEqual(expect.stringContaining('"brightness":37'));
    });
    await closeApp();

    const { result } = renderControlHook(usePorchState);
    await waitFor(() => expect(result.current.value.brightness).toBe(37));
    server.setFaultInjector(null);
    await waitFor(async () => {
      const { lightStates } = await server.createClient(session.token).getStatus(networkId);
      expect(lightStates).toMatchObject([{ state: { brightness: 37 } }]);
    });
  });

  it('and health follow the reports of other controllers', async () => {
    await createSite({ central: { isInRange: false } });
    const { result } = renderControlHook(() => [
      usePorchState().brightness,
      useOfflineDeviceCount(lights.getTarget('Porch')),
    ]);
    const deviceIds = [lights.getDevice('A').id];
    server.reportStatus(networkId, {
      lightStates: [
        {
          deviceIds,
          state: buildLightState({ brightness: 12 }),
          changedAt: '2027-01-15T18:00:00Z',
          isManual: true,
        },
      ],
      health: [{ deviceIds, state: 'offline', observedAt: new Date().toISOString() }],
    });
    await waitFor(() => expect(result.current.value).toEqual([12, 1]));
  });
});

describe('the control path', () => {
  it('is remote with Bluetooth off and a gateway', async () => {
    await createSite({ central: { bluetoothState: 'poweredOff' }, gateway: buildGateway() });
    const app = renderControlHook(usePorchState);
    await app.waitForPath('remote');
    await app.setState('Porch', { brightness: 20 });
    await app.setState('Porch', { on: false });
    expect(server.commands).toMatchObject([
      { sequence: 1, command: { change: { brightness: 20 } } },
      { sequence: 2, command: { change: { on: false } } },
    ]);
  });

  it('of a listed network is local when its lights advertise, even if it was never opened', async () => {
    await createSite();
    const useListedPath = () =>
      useNetworkPath(useSyncState(({ networks }) => networks[0]) ?? lights.backend.records.network);
    const { result } = renderControlHook(useListedPath, { openNetworkId: null });
    await waitFor(() => expect(result.current.value).toBe('local'));
    expect(getConnectionCount()).toBe(0);
  });

  it('releases Bluetooth in the background and reconnects in the foreground', async () => {
    await createSite();
    const app = renderControlHook(usePorchState);
    await app.waitForPath('local');
    setAppState('background');
    await waitFor(() => expect(getConnectionCount()).toBe(0));
    setAppState('active');
    await waitFor(() => expect(getConnectionCount()).toBe(1));
  });

  it('asks for the Bluetooth permission only on request', async () => {
    await createSite({
      central: { bluetoothState: 'permissionRequired' },
      gateway: buildGateway(),
    });
    const app = renderControlHook(useBluetooth);
    await app.waitForPath('remote');
    expect(app.result.current.value.state).toBe('permissionRequired');
    await act(app.result.current.value.requestPermission);
    await app.waitForPath('local');
  });

  it('reports that location services are off', async () => {
    await createSite({ central: { bluetoothState: 'locationOff' } });
    const { result } = renderControlHook(useBluetooth);
    await waitFor(() => expect(result.current.value.state).toBe('locationOff'));
  });
});

it('commissions a discovered light and uploads its records', async () => {
  await createSite();
  const uuid = lights.simulator.addDevice({ type: 'white' });
  const { result, waitForPath } = renderControlHook(useCommissioning);
  await waitForPath('local');
  await waitFor(() => expect(result.current.value.discovered).toMatchObject([{ uuid }]));
  act(() => result.current.value.start([{ uuid, name: 'Step', groupIds: [] }]));
  await waitFor(() => expect(result.current.value.jobs).toMatchObject([{ stage: 'done' }]));
  const [{ deviceId }] = result.current.value.jobs;
  await waitFor(() =>
    expect(server.getRecords(networkId).configurations[deviceId].isSetUp).toBe(true),
  );
  expect(server.getRecords(networkId).devices[deviceId].capabilities).toEqual(['cct', 'dim']);
});

describe('background task', () => {
  const getSchedules = () => [buildSchedule({ groupIds: [lights.getGroup('Porch').id] })];
  const getSyncStates = () =>
    Object.values(server.getRecords(networkId).schedules).map(({ syncState }) => syncState);

  it('syncs a pending schedule with no screen mounted', async () => {
    await createSite({ getSchedules });
    await runBackgroundSync(services);
    expect(getSyncStates()).toEqual(['synced']);
    expect(getConnectionCount()).toBe(0);
  });

  it('waits for the first Bluetooth state of a new process', async () => {
    await createSite({ getSchedules, central: { bluetoothState: 'unknown' } });
    const subscribeSpy = jest.spyOn(getScanner(services.bleCentral).bluetoothState, 'subscribe');
    const task = runBackgroundSync(services);
    await waitFor(() => expect(subscribeSpy).toHaveBeenCalled());
    services.bleCentral.update({ bluetoothState: 'ready' });
    await task;
    expect(getSyncStates()).toEqual(['synced']);
  });

  it('disconnects when the system ends it', async () => {
    await createSite({ getSchedules });
    const abortController = new AbortController();
    const connect = services.bleCentral.connect.bind(services.bleCentral);
    jest
      .spyOn(services.bleCentral, 'connect')
      .mockImplementation((...args) => connect(...args).finally(() => abortController.abort()));
    await expect(runBackgroundSync(services, abortController.signal)).rejects.toThrow('aborted');
    expect(getSyncStates()).toEqual(['pending']);
    expect(getConnectionCount()).toBe(0);
  });
});
