import type { Config } from '@boothwalk/config';
import type { FastifyInstance } from 'fastify';
import { createDeskApp, createPublicApp } from './app';
import { DESK_DIRECTORY, GUIDE_DIRECTORY } from './paths.constants';
import { registerPageRoutes } from './routes/pages.routes';
import type { AppContext } from './routes/route.types';

const SHUTDOWN_TIMEOUT_MS = 3000;

export interface RunningServer {
  contentUrl: string;
  deskUrl: string;
  stopServer(): Promise<void>;
}

async function listenOnPort(
  app: FastifyInstance,
  config: Config,
  section: 'content' | 'desk',
): Promise<string> {
  const { host, port } = config[section];
  try {
    return await app.listen({ host, port });
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason =
      code === 'EADDRINUSE' ? `port ${port} is already in use` : message;
    throw new Error(
      `Cannot listen on ${host}:${port} (settings ${section}.host and ${section}.port): ${reason}`,
      { cause },
    );
  }
}

/** Lets requests finish, but does not wait long for a phone that has lost its signal. */
async function closeApp(app: FastifyInstance): Promise<void> {
  const timer = setTimeout(
    () => app.server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await app.close();
  clearTimeout(timer);
}

/** Listens on both ports. With `servesPages`, they also serve the built guide and desk. */
export async function startServer(
  context: AppContext,
  { servesPages }: { servesPages: boolean },
): Promise<RunningServer> {
  const publicApp = await createPublicApp(context);
  const deskApp = await createDeskApp(context);
  if (servesPages) {
    await publicApp.register(registerPageRoutes, {
      directory: GUIDE_DIRECTORY,
    });
    await deskApp.register(registerPageRoutes, { directory: DESK_DIRECTORY });
  }

  async function stopServer(): Promise<void> {
    await Promise.all([publicApp, deskApp].map(closeApp));
  }
  try {
    const contentUrl = await listenOnPort(publicApp, context.config, 'content');
    const deskUrl = await listenOnPort(deskApp, context.config, 'desk');
    return { contentUrl, deskUrl, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
