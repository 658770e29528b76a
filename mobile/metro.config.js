const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The bundled world map.
config.resolver.assetExts.push('pmtiles');
// `domain/` lies outside this workspace.
config.watchFolders = [...new Set([...config.watchFolders, path.resolve(__dirname, '../domain')])];

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name === 'react-native-svg' && context.originModulePath.includes('lucide-react-native')
    ? { type: 'sourceFile', filePath: path.resolve(__dirname, 'src/components/ui/iconShapes.web.js') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
