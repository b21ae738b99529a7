const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const ignoredDirectories = ['server', '.output'].map(
  (name) => new RegExp(`^${RegExp.escape(path.join(__dirname, name))}([\\\\/]|$)`),
);

/** `projectRoot` is the directory of an entry point: this one, or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = ignoredDirectories.concat(config.resolver.blockList);

  // A release build inlines the API address, so a cached transform must not outlive it.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
