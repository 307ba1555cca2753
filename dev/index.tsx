import '@eavelight/core/polyfills';
import './coveredScreens.css';

import type { NotificationKind } from '@eavelight/api';
import { App } from '@eavelight/app/src/App';
import { runBackgroundSync } from '@eavelight/app/src/control';
import type { PlatformServices } from '@eavelight/app/src/services';
import { createSocketPushGateway } from '@eavelight/app/src/services/socketPushGateway';
import { getSyncEngine } from '@eavelight/app/src/sync';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';

import { createFormFile } from './services/createFormFile';
import { createFakePushGateway } from './services/fakePushGateway';
import { createIntervalBackgroundTask } from './services/intervalBackgroundTask';
import { listDateTimePicker } from './services/listDateTimePicker';
import { createScriptedSpeechRecognizer } from './services/scriptedSpeechRecognizer';
import { devSettings } from './services/settings';
import { unencryptedStorage } from './services/unencryptedStorage';
import { connectToSimulator } from './simulator/client';

const { central, clock } = connectToSimulator(devSettings.simulatorUrl, devSettings.phoneName);
const pushGateway = createFakePushGateway(createSocketPushGateway(() => getSyncEngine(services)));

const services: PlatformServices = {
  apiUrl: devSettings.apiUrl,
  consoleUrl: devSettings.consoleUrl,
  backgroundTask: createIntervalBackgroundTask(() => runBackgroundSync(services)),
  bleCentral: central,
  clock,
  createFormFile,
  dateTimePicker: listDateTimePicker,
  pushGateway,
  secureStorage: unencryptedStorage,
  speechRecognizer: createScriptedSpeechRecognizer(),
  // The simulator's page has this phone's Bluetooth and permission switches.
  openSystemSettings: () => Linking.openURL(devSettings.simulatorUrl),
};

// For the debugger's console: emitNotification('scheduleFailed').
Object.assign(globalThis, {
  emitNotification(kind: NotificationKind): void {
    const [network] = getSyncEngine(services).store.getState().networks;
    if (network) pushGateway.emitNotification(kind, network);
  },
});

registerRootComponent(() => <App services={services} />);
