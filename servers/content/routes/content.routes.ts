import { createAppLinkFiles } from '@boothwalk/config';
import { bundleSchema, manifestSchema } from '@boothwalk/shared/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { PreparedRelease } from '../services/delivery.service';
import type { RoutePlugin } from './route.types';

const JSON_TYPE = 'application/json; charset=utf-8';
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?(?![.\d]))/i;

function isNotModified(
  request: FastifyRequest,
  release: PreparedRelease,
): boolean {
  return (
    request.headers['if-none-match']?.includes(`"${release.version}"`) ?? false
  );
}

export const registerContentRoutes: RoutePlugin = async (
  app,
  { config, services: { delivery } },
) => {
  const manifestRoute = {
    summary: 'The current release',
    response: { default: manifestSchema },
  };
  app.get<{ Reply: string | undefined }>(
    '/content/manifest.json',
    { schema: manifestRoute },
    (request, reply) => {
      const release = delivery.getLatestRelease();
      reply.headers({
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-cache',
        etag: release.etag,
      });
      if (isNotModified(request, release)) {
        reply.code(304).send(undefined);
      } else {
        reply.type(JSON_TYPE).send(release.manifest);
      }
    },
  );

  const bundleRoute = {
    summary: 'One release’s content',
    params: z.object({ version: z.string() }),
    response: { 200: bundleSchema },
  };
  app.get<{ Params: { version: string }; Reply: Buffer | undefined }>(
    '/content/bundles/:version(^\\d{1,15}).json',
    { schema: bundleRoute },
    (request, reply) => {
      const release = delivery.findRelease(Number(request.params.version));
      if (!release) {
        throw app.httpErrors.notFound(
          `No release has version ${request.params.version}`,
        );
      }
      reply.headers({
        'x-content-type-options': 'nosniff',
        'cache-control': 'public, max-age=31536000, immutable',
        etag: release.etag,
        vary: 'Accept-Encoding',
      });
      if (isNotModified(request, release)) {
        reply.code(304).send(undefined);
      } else if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
        reply
          .type(JSON_TYPE)
          .header('content-encoding', 'gzip')
          .send(release.bundleGzip);
      } else {
        reply.type(JSON_TYPE).send(release.bundle);
      }
    },
  );

  app.get(
    '/health',
    { schema: { summary: 'Succeeds while the database answers' } },
    () => ({
      status: 'ok',
      version: delivery.getLatestRelease().version,
    }),
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  for (const [fileName, body] of Object.entries(
    createAppLinkFiles(config.stores),
  )) {
    app.get(`/.well-known/${fileName}`, { schema: { hide: true } }, () => body);
  }
};
