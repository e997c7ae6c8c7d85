const tsx = require('tsx/cjs/api');
const { dependencies } = require('./package.json');

const { readBuildConfig } = tsx.require('./scripts/buildConfig.ts', __filename);

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: dependencies['@babel/runtime'] },
    ],
  ],
  plugins: [
    [
      'transform-define',
      { __CONTENT_URL__: readBuildConfig(api.env()).content.url },
    ],
    // date-fns-tz imports the index of date-fns, and Metro does not tree-shake.
    [
      'transform-imports',
      {
        'date-fns': {
          transform: 'date-fns/${member}',
          skipDefaultConversion: true,
        },
      },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
});
