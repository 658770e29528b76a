const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The bundled world map.
config.resolver.assetExts.push('pmtiles');
// `domain/` lies outside this workspace.
config.watchFolders = [...new Set([...config.watchFolders, require('node:path').resolve(__dirname, '../domain')])];

module.exports = config;
