import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { registerSecurityHeaders } from './securityHeaders';

const FILE_OR_API_PATH = /^\/(api|assets|content)\/|\.\w+$/;

/** Serves a built single-page app from `directory`, with its index.html for every page's path. */
export async function registerPageRoutes(
  app: FastifyInstance,
  { directory }: { directory: string },
): Promise<void> {
  if (!existsSync(path.join(directory, 'index.html'))) {
    throw new Error(
      `${directory} has no index.html. Run "npm run build" first.`,
    );
  }
  await registerSecurityHeaders(app);
  await app.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      // The names in assets/ hold a hash of their content.
      const isHashed = filePath.startsWith(path.join(directory, 'assets'));
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'Accept-Encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isPage =
      ['GET', 'HEAD'].includes(request.method) &&
      !FILE_OR_API_PATH.test(pathname);
    return isPage ? reply.sendFile('index.html') : reply.notFound();
  });
}
