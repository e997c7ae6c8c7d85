import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../../dev/productionService';

/** A plain file host for `directory`, like a CDN. `addRoutes` may add more. */
export async function startStaticHost(directory, addRoutes) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: directory });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  addRoutes?.(app);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    stopHost: () => app.close(),
  };
}

/** Serves the built guide, and over real HTTP any content, including what the real service would refuse. */
export async function startScriptedHost(initialBundle) {
  let manifest;
  let bundleText;

  function publishBundle(
    { timeZone, ...bundle },
    text = JSON.stringify(bundle),
  ) {
    manifest = {
      version: bundle.version,
      bundleUrl: `bundles/${bundle.version}.json`,
      timeZone,
    };
    bundleText = text;
  }

  publishBundle(initialBundle);
  const host = await startStaticHost(
    path.join(ROOT_DIRECTORY, 'apps/web/dist'),
    app => {
      app.get('/content/manifest.json', () => manifest);
      app.get('/content/bundles/*', () => bundleText);
    },
  );
  return { ...host, publishBundle };
}
