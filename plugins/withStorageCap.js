const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_CAP_MB = '512';

/** Android caps AsyncStorage at 6 MB, which a few hundred poems would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_CAP_MB,
    );
    return gradle;
  });
