import { build } from 'esbuild';
import { dependencies } from './package.json';

// The workspace's TypeScript is bundled. The server's published dependencies load from node_modules.
await build({
  entryPoints: {
    server: 'server.ts',
    'import.worker': 'services/import.worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [
    ...Object.keys(dependencies).filter(
      name => !name.startsWith('@boothwalk/'),
    ),
    'yaml',
  ],
});
