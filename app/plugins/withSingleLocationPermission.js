const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * expo-location declares these permissions for every API level, and the Bluetooth libraries declare
 * them again with `maxSdkVersion` 30. Google Play rejects a manifest that has both declarations.
 */
module.exports = function withSingleLocationPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return manifestConfig;
  });
};
