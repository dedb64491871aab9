const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's cap on Android, whose 6 MB a few years of games would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    gradle.modResults = updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
