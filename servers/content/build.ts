import { build } from 'esbuild';

// One file for each process starts in a fraction of the time and memory of hundreds of modules.
await build({
  entryPoints: {
    server: 'server.ts',
    'import.worker': 'services/import.worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  legalComments: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['bcrypt', 'libsql'],
  // The bundled CommonJS packages require Node's built-in modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});
