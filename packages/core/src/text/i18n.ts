import { createInstance } from 'i18next';

import { activityStrings } from './strings/activityStrings';
import { authStrings } from './strings/authStrings';
import { commonStrings } from './strings/commonStrings';
import { devicesStrings } from './strings/devicesStrings';
import { effectsStrings } from './strings/effectsStrings';
import { errorStrings } from './strings/errorStrings';
import { schedulesStrings } from './strings/schedulesStrings';

const sharedResources = {
  common: commonStrings,
  errors: errorStrings,
  activity: activityStrings,
  auth: authStrings,
  devices: devicesStrings,
  effects: effectsStrings,
  schedules: schedulesStrings,
};

type SharedResources = typeof sharedResources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
  }
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface ResourceNamespaceMap extends SharedResources {}
}

/** Holds the namespaces that the app and the web console share. Each adds its own. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: sharedResources },
  initAsync: false,
  // React renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
