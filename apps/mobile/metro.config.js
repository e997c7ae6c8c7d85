const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { readBuildConfig } = tsx.require('./scripts/buildConfig.ts', __filename);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Metro's own cache key covers neither the Babel configuration nor the address that it inlines.
  cacheVersion: [
    readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
    readBuildConfig('development').content.url,
    readBuildConfig('production').content.url,
  ].join('\n'),
  transformer: {
    minifierConfig: {
      ...defaultConfig.transformer.minifierConfig,
      // Terser's other passes are slow and do not make Hermes bytecode smaller.
      compress: { defaults: false, dead_code: true, unused: true },
    },
  },
  server: {
    // A debug build requests each import() as its own bundle, and Metro answers 404 for
    // files outside this directory. With lazy=false they are part of the main bundle.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
