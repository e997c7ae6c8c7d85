import { CONTENT_SECURITY_POLICY } from '../../../config/index.ts';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

/** Prepares a build for any host: the security policy is in the page, and each text asset has a .gz twin. */
export function createHostingPlugin(): Plugin {
  return {
    name: 'boothwalk:hosting',
    apply: 'build',
    transformIndexHtml() {
      const content = Object.entries(CONTENT_SECURITY_POLICY)
        .map(([directive, sources]) => [directive, ...sources].join(' '))
        .join('; ');
      return [
        {
          tag: 'meta',
          attrs: { 'http-equiv': 'Content-Security-Policy', content },
        },
      ];
    },
    writeBundle({ dir = '' }, bundle) {
      for (const output of Object.values(bundle).filter(({ fileName }) =>
        /^assets.*\.(js|css|json)$/.test(fileName),
      )) {
        const source = output.type === 'chunk' ? output.code : output.source;
        writeFileSync(
          path.join(dir, `${output.fileName}.gz`),
          gzipSync(source, { level: 9 }),
        );
      }
    },
  };
}
