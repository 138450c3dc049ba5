const { getDefaultConfig } = require('expo/metro-config');

/** Every entry is bundled alike; they differ only in the services that they hand to the app. */
module.exports = function metroConfigFor(entryFolder) {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('bin', 'txt');
  return config;
};
