const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'assets', 'src', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

// Both paths are relative to the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/styles/global.css',
  dtsFile: './uniwind-types.d.ts',
});
