const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB cannot hold the cache of a network with thousands of devices.
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
