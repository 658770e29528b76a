const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const { withLanguages } = require('./languages.config.js');

const server = process.env.EXPO_PUBLIC_SERVER_URL;
const LINKED_PATHS = ['/join', '/community'];
const STORAGE_MB = 64;

/** On Android AsyncStorage holds 6 MB by default, which a few long trips and their dining guides fill. */
const withRoomForTrips = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return gradle;
  });

/** With an HTTPS server, its invite and community links open in the installed app. */
function withServerLinks(config) {
  if (!server?.startsWith('https://')) return config;
  const host = new URL(server).hostname;
  const data = LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}

module.exports = ({ config }) => withRoomForTrips(withServerLinks(withLanguages(config)));
