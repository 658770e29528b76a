const server = process.env.EXPO_PUBLIC_SERVER_URL;
const LINKED_PATHS = ['/join', '/community'];

/** With an HTTPS server, its invite and community links open in the installed app. */
module.exports = ({ config }) => {
  if (!server?.startsWith('https://')) return config;
  const host = new URL(server).hostname;
  const data = LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] },
  };
};
