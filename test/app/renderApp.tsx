import nodeTimers from 'node:timers';

import type { Role, User } from '@eavelight/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';

import { App } from '../../app/src/App';
import type { PlatformServices } from '../../app/src/services';
import { acquireSyncEngine } from '../../app/src/sync';
import type { CentralSettings } from '../../dev/simulator';
import { type ApiServer, type NetworkSeed, seedSession, startApiServer } from '../api-server';
import {
  buildRooflineLayout,
  type NetworkLayout,
  SimulatedNetwork,
} from '../controller/simulatedNetwork';
import { mockConnectivity } from './connectivity';
import { pressButton } from './interactions';
import { createTestServices } from './testServices';

/** Noon on January 15, 2027 in Denver. */
const START_TIME = Date.UTC(2027, 0, 15, 19);
const SHEET_CLOSE_DELAY_MS = 200;

export interface AppContext {
  server: ApiServer;
  /** The simulator, and the seeded devices and groups by name. */
  lights: SimulatedNetwork;
  networkId: string;
  user: User;
  services: PlatformServices;
}

export interface RenderAppOptions {
  startScreen?: 'signIn' | 'networks' | 'home';
  /** Null leaves the user without a network. */
  role?: Role | null;
  /** Defaults to "Light 1" and "Light 2" in the group "Roofline" of "Front House". */
  layout?: NetworkLayout;
  /** Records that add to or replace those of `layout`. */
  seed?: (lights: SimulatedNetwork) => Partial<NetworkSeed>;
  /** The phone's radio. Unless this is set, Home is ready only once the phone has connected. */
  central?: Partial<CentralSettings>;
  services?: Partial<PlatformServices>;
  beforeRender?: (context: AppContext) => unknown;
}

const teardowns: (() => Promise<void>)[] = [];

// Some states appear only after every mesh request to a device has timed out.
configure({ asyncUtilTimeout: 90_000 });

// The query persister's throttle timer runs for 1 s, and Jest gives a worker 500 ms to exit.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  ...nodeTimers,
  setTimeout: (callback, delay) => nodeTimers.setTimeout(callback, delay).unref(),
});

afterEach(async () => {
  cleanup();
  for (const teardown of teardowns.splice(0)) await teardown();
  await AsyncStorage.clear();
});

// A closing sheet's timer survives unmounting. After the environment's teardown it would throw, and
// fail a test of the worker's next file. A later timer with the same delay fires after it.
afterAll(() => new Promise((resolve) => setTimeout(resolve, SHEET_CLOSE_DELAY_MS)));

function seedNetwork(
  { server, lights, user }: AppContext,
  { role = 'owner', seed }: RenderAppOptions,
) {
  const { records, keys } = lights.backend;
  const members: Record<string, Role> = role ? { [user.id]: role } : {};
  if (role !== 'owner') members[server.seedUser({ displayName: 'Olivia' }).user.id] = 'owner';
  return server.seedNetwork({
    members,
    keys,
    network: records.network,
    devices: Object.values(records.devices),
    configurations: Object.values(records.configurations),
    groups: Object.values(records.groups),
    ...seed?.(lights),
  });
}

/** Renders the whole app against the in-memory API server and the in-process simulator. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { startScreen = 'home', layout = buildRooflineLayout(2), central } = options;
  // Sockets and timers update the app at any moment, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const server = await startApiServer();
  const lights = new SimulatedNetwork({
    ...layout,
    simulator: { latency: 'none', startTime: START_TIME, ...layout.simulator },
  });
  const services = {
    ...createTestServices(server.url, lights.simulator, central),
    ...options.services,
  };
  const stopEngine = () => acquireSyncEngine(services).release();
  teardowns.push(async () => {
    await stopEngine();
    await server.close();
    lights.simulator.dispose();
  });

  const session = server.seedUser();
  const context = {
    server,
    lights,
    services,
    user: session.user,
    networkId: lights.backend.records.network.id,
  };
  const network = seedNetwork(context, options);
  const setConnected = mockConnectivity();
  if (startScreen !== 'signIn') {
    await seedSession({ storage: AsyncStorage, secureStorage: services.secureStorage }, session);
  }
  await options.beforeRender?.(context);

  render(<App services={services} />);
  if (startScreen === 'home') {
    await pressButton(network.name);
    const isConnectionExpected = !central && network.deviceCount > 0;
    await screen.findByLabelText(
      isConnectionExpected ? /^Switch network: .*, Local$/ : /^Switch network: /,
    );
  }

  return {
    ...context,
    /** The server's records. */
    getRecords: () => server.getRecords(network.id),
    setOnline(isOnline: boolean) {
      server.setFaultInjector(isOnline ? null : () => 'dropRequest');
      act(() => setConnected(isOnline));
    },
    /** Closes the app and starts it again on the same storage. */
    async restart() {
      screen.unmount();
      await stopEngine();
      render(<App services={services} />);
    },
  };
}
