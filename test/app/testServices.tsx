import { View } from 'react-native';

import type { DateTimePickerProps, PlatformServices } from '../../app/src/services';
import type { CentralSettings, Simulator } from '../../dev/simulator';
import { MemoryStorage } from '../support/memoryStorage';

/** A test finds it by its label and fires `change` with a date. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View {...props} />;
}

export function createTestServices(
  apiUrl: string,
  simulator: Simulator,
  central?: Partial<CentralSettings>,
): PlatformServices {
  return {
    apiUrl,
    consoleUrl: `${apiUrl}/console/`,
    backgroundTask: { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) },
    bleCentral: simulator.createCentral('phone', central),
    clock: simulator.clock,
    createFormFile: async ({ uri, type }) => new Blob([uri], { type }),
    dateTimePicker: { presentation: 'inline', Component: TestDateTimePicker },
    pushGateway: { register: jest.fn(), onMessage: () => () => {} },
    secureStorage: new MemoryStorage(),
    speechRecognizer: { isAvailable: async () => false, startRecognition: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
  };
}
