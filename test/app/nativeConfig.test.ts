import { execFileSync } from 'node:child_process';
import path from 'node:path';

let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../../app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
      encoding: 'utf8',
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function getDeclarations(permission: string) {
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((element) => element.$)
    .filter((attributes) => attributes['android:name'] === `android.permission.${permission}`)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
}

test.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
  'Android declares %s once, for every API level',
  (permission) => {
    expect(getDeclarations(permission)).toEqual([
      { 'android:name': `android.permission.${permission}` },
    ]);
  },
);

test('Android 12 scans without the location permission', () => {
  expect(getDeclarations('BLUETOOTH_SCAN')).toMatchObject([
    { 'android:usesPermissionFlags': 'neverForLocation' },
  ]);
});

test('iOS allows Bluetooth in the background task', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(
    expect.arrayContaining(['bluetooth-central', 'processing']),
  );
});

test.each(['BluetoothAlways', 'Camera', 'LocalNetwork', 'LocationWhenInUse', 'Microphone'])(
  "the iOS prompt for %s has the app's own text",
  (permission) => {
    expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Eavelight /);
  },
);
