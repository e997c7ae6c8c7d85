import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, PluginOption } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_FILES =
  /(apps\/shared|node_modules\/react-native-(reanimated|gesture-handler|worklets))\/.*\.[jt]sx?$/;
const WORKLET_SOURCE =
  /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i;

/** Without this transform, gestures silently do nothing in the production build. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'boothwalk:worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_FILES, code: WORKLET_SOURCE },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

/** Everything that Vite needs to run the shared React Native code in a browser. */
export function createReactNativeWebPlugins(): PluginOption[] {
  const configPlugin: Plugin = {
    name: 'boothwalk:react-native-web',
    config: (_config, { mode }) => ({
      define: {
        __DEV__: JSON.stringify(mode !== 'production'),
        global: 'globalThis',
      },
      resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: EXTENSIONS,
      },
      optimizeDeps: {
        rolldownOptions: {
          resolve: { extensions: EXTENSIONS },
          plugins: [createWorkletsPlugin()],
        },
      },
    }),
  };
  return [configPlugin, createWorkletsPlugin(), react()];
}
