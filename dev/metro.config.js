const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspace packages by default, and the app's source is in the workspace root.
config.watchFolders = [rootConfig.projectRoot];
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
