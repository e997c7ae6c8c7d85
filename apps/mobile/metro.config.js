const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { readBuildConfig } = tsx.require('./scripts/buildConfig.ts', __filename);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines content.url, so the transform cache must be keyed by it.
  cacheVersion: ['development', 'production']
    .map(environmentName => readBuildConfig(environmentName).content.url)
    .join(' '),
});
