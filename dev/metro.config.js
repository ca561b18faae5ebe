const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = withNativeWind(config, {
  input: path.join(__dirname, '../src/global.css'),
  configPath: path.join(__dirname, '../tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
