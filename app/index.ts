import '@eavelight/core/polyfills';

import { systemClock } from '@eavelight/core';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { runBackgroundSync } from './src/control';
import type { PlatformServices } from './src/services';
import { defineBackgroundTask } from './src/services/backgroundTask';
import { createPhoneBleCentral } from './src/services/bluetooth';
import { configureNativeModules } from './src/services/configureNativeModules';
import { nativeDateTimePicker } from './src/services/nativeDateTimePicker';
import { secureStorage } from './src/services/secureStorage';
import { createSocketPushGateway } from './src/services/socketPushGateway';
import { speechRecognizer } from './src/services/speechRecognizer';
import { openSystemSettings } from './src/services/systemSettings';
import { getSyncEngine } from './src/sync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See app/.env.example.');

configureNativeModules();

const services: PlatformServices = {
  apiUrl,
  consoleUrl: `${apiUrl}/console/`,
  backgroundTask: defineBackgroundTask((signal) => runBackgroundSync(services, signal)),
  bleCentral: createPhoneBleCentral(),
  clock: systemClock,
  dateTimePicker: nativeDateTimePicker,
  pushGateway: createSocketPushGateway(() => getSyncEngine(services)),
  secureStorage,
  speechRecognizer,
  // React Native's FormData takes a file descriptor in place of a Blob.
  createFormFile: (file) => Promise.resolve(file as unknown as Blob),
  openSystemSettings,
};

registerRootComponent(() => createElement(App, { services }));
