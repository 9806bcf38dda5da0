const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const production = require('../metro.config');

/** The production config, for a small Expo project whose source is the repository's root. */
module.exports = function configFor(projectFolder) {
  const config = getDefaultConfig(projectFolder);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.dayward[\\/]/].flat();
  config.transformer.getTransformOptions = production.transformer.getTransformOptions;
  return config;
};
