import { EditConflictError } from '@boothwalk/shared/domain/draft';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import sensible from '@fastify/sensible';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import { registerContentRoutes } from './routes/content.routes';
import { registerDraftRoutes } from './routes/draft.routes';
import { registerReleaseRoutes } from './routes/release.routes';
import type { AppContext, RoutePlugin } from './routes/route.types';
import { registerSecurityHeaders } from './routes/securityHeaders';
import { registerSessionRoutes, SESSION_COOKIE } from './routes/session.routes';
import { registerSheetRoutes } from './routes/sheet.routes';

function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof EditConflictError) {
    reply.code(409).send({ message: error.message });
  } else if (error instanceof z.core.$ZodError) {
    reply.code(400).send({ message: z.prettifyError(error) });
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    reply.code(error.statusCode).send({ message: error.message });
  } else {
    // The route's pattern is logged, never the request: it holds the visitor's address and user agent.
    console.error(
      `${request.method} ${request.routeOptions.url} failed:`,
      error,
    );
    reply
      .code(500)
      .send({ message: 'The server could not do that. Try again.' });
  }
}

async function createBaseApp(
  title: string,
  trustProxy?: string,
): Promise<FastifyInstance> {
  const app = Fastify({ logger: false, trustProxy });
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(sendError);
  await app.register(sensible);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title, version: '1' } },
    transform: jsonSchemaTransform,
  });
  return app;
}

/** The visitors' port: read-only, with no cookie. */
export async function createPublicApp(
  context: AppContext,
): Promise<FastifyInstance> {
  const app = await createBaseApp('Boothwalk content');
  await app.register(registerContentRoutes, context);
  return app;
}

const registerSignedInRoutes: RoutePlugin = async (
  app,
  { config, services },
) => {
  app.addHook('onRequest', async request => {
    if (request.username === '') {
      throw app.httpErrors.unauthorized('Sign in again to continue.');
    }
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const registerRoutes of [
    registerReleaseRoutes,
    registerDraftRoutes,
    registerSheetRoutes,
  ]) {
    await app.register(registerRoutes, { config, services });
  }
};

const registerDeskApi: RoutePlugin = async (app, { config, services }) => {
  await registerSecurityHeaders(app);
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  app.decorateRequest('username', '');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const isWrite = !['GET', 'HEAD'].includes(request.method);
    if (
      isWrite &&
      request.headers.origin !== `${request.protocol}://${request.host}`
    ) {
      throw app.httpErrors.forbidden(
        'This request did not come from the desk’s own address. Behind a proxy, forward Host and X-Forwarded-Proto.',
      );
    }
    request.username =
      services.accounts.findSessionUsername(
        request.cookies[SESSION_COOKIE] ?? '',
      ) ?? '';
  });
  await app.register(registerSessionRoutes, { config, services });
  await app.register(registerSignedInRoutes, { config, services });
};

/** The organizers' port. */
export async function createDeskApp(
  context: AppContext,
): Promise<FastifyInstance> {
  const app = await createBaseApp(
    'Boothwalk desk',
    context.config.desk.trustedProxies,
  );
  await app.register(registerDeskApi, { ...context, prefix: '/api' });
  app.addHook('onClose', async () => context.services.importJobs.stopJobs());
  return app;
}
