import { defineConfig } from 'vite';
import { createReactNativeWebPlugins } from './vite/reactNativeWeb.ts';

export default defineConfig({
  plugins: createReactNativeWebPlugins(),
});
