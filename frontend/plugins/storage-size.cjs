const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android. The cache is rewritten beside its old copy, and the queue needs room as well. */
const MEGABYTES = '200';

module.exports = (app) =>
  withGradleProperties(app, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      MEGABYTES,
    );
    return gradle;
  });
