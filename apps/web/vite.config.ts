import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createHostingPlugin } from './vite/hosting.ts';
import { createReactNativeWebPlugins } from './vite/reactNativeWeb.ts';

export default defineConfig({
  plugins: [
    createReactNativeWebPlugins(),
    createHostingPlugin(),
    VitePWA({
      injectRegister: 'script-defer',
      manifest: {
        name: 'Boothwalk',
        short_name: 'Boothwalk',
        description: 'A free festival guide that works with no signal.',
        theme_color: '#FFFFFF',
        background_color: '#FFFFFF',
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          {
            src: 'icon-maskable-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        // Only the build's own files are cached, so the content manifest always comes from the network.
        globPatterns: ['**/*.{html,js,css,json,woff2,svg}'],
        navigateFallbackDenylist: [
          /^\/(content\/|\.well-known\/|health|openapi)/,
        ],
        // A new build installs in the background and shows at the next launch.
        skipWaiting: true,
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
  build: { chunkSizeWarningLimit: 900 },
});
