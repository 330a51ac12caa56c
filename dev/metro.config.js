const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro watches only its own root, and would ignore edits in src/.
config.watchFolders = ['src', 'assets', 'modules', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = config;
