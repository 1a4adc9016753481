const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Both platforms block plain HTTP in a release build.
const SECURE_ADDRESS = /^https:\/\/[^\s/]\S*$/;

// AsyncStorage's own limit on Android is 6 MB, for every case and unsent edit together.
const withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '20',
    );
    return gradle;
  });

module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL?.trim() ?? '';
  if (!SECURE_ADDRESS.test(apiUrl))
    throw new Error("Set API_URL to the server's https:// address to build the app.");
  return withLargerStorage({ ...config, extra: { ...config.extra, apiUrl } });
};
