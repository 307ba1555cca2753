import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';

import { setThemePreference } from '../theme';
import { configureNativeModules } from './configureNativeModules';

const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

beforeAll(configureNativeModules);

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', (preference, expectedScheme) => {
  setThemePreference(preference);
  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

test('NetInfo sends no reachability request', () => {
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
