import { defineConfig } from 'vite';
import { createHostingPlugin } from '../web/vite/hosting.ts';
import { createReactNativeWebPlugins } from '../web/vite/reactNativeWeb.ts';

export default defineConfig({
  plugins: [createReactNativeWebPlugins(), createHostingPlugin()],
  publicDir: '../web/public',
  build: { chunkSizeWarningLimit: 900 },
});
