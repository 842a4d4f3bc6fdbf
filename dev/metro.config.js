const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo watches only the workspace packages by default, and the app's source is in the workspace root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
