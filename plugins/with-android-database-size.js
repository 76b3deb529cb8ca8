const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 256;

/** Raises AsyncStorage's database limit. Past its default of 6 MB, writes fail. */
module.exports = function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
