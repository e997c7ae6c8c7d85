const tsx = require('tsx/cjs/api');

const { readBuildConfig } = tsx.require('./scripts/buildConfig.ts', __filename);

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-define',
      { __CONTENT_URL__: readBuildConfig(api.env()).content.url },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
});
