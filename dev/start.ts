import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createServer, type InlineConfig, type Plugin } from 'vite';
import { createReactNativeWebPlugins } from '../apps/web/vite/reactNativeWeb';
import { openDatabase } from '../servers/content/db/database';
import { ROOT_DIRECTORY } from '../servers/content/paths.constants';
import {
  readServerConfig,
  reportFatalError,
  waitForStopSignal,
} from '../servers/content/process';
import { createServices } from '../servers/content/services';
import { startServer } from '../servers/content/startServer';
import { CLOCK_PATH, START_TIME } from './scenario.constants';
import { createAdjustableClock, type AdjustableClock } from './standIns';
import { createTestAccounts } from './testAccounts';
import { TEST_LOGIN } from './testLogin';

/** Always loopback, whatever the settings say, because the test login is public. */
const HOST = '127.0.0.1';
const GUIDE_PORT = 3000;

function createClockPlugin(clock: AdjustableClock): Plugin {
  return {
    name: 'boothwalk:dev-clock',
    configureServer(server) {
      server.middlewares.use(CLOCK_PATH, async (request, response) => {
        const timestamp = request.method === 'PUT' ? await text(request) : '';
        if (Number.isFinite(Date.parse(timestamp))) {
          clock.setTime(timestamp);
        }
        response.end(new Date(clock.getTime()).toISOString());
      });
    },
  };
}

async function startVite(
  root: string,
  port: number,
  proxy: Record<string, { target: string }>,
  plugins: InlineConfig['plugins'] = [],
): Promise<void> {
  const server = await createServer({
    configFile: false,
    clearScreen: false,
    root: path.join(ROOT_DIRECTORY, root),
    publicDir: path.join(ROOT_DIRECTORY, 'apps/web/public'),
    cacheDir: path.join(
      ROOT_DIRECTORY,
      'node_modules/.vite',
      path.basename(root),
    ),
    plugins: [createReactNativeWebPlugins(), plugins],
    server: { host: HOST, port, strictPort: true, proxy },
  });
  await server.listen();
}

async function runDevServers(): Promise<void> {
  process.env.NODE_ENV = 'development';
  const settings = readServerConfig();
  const clock = createAdjustableClock(START_TIME);
  const database = openDatabase(settings.database.path);
  const services = {
    ...(await createServices(database, clock)),
    accounts: await createTestAccounts(),
  };

  // Vite takes the desk's port, and forwards its API to a free one.
  const guideUrl = `http://localhost:${GUIDE_PORT}`;
  const content = { ...settings.content, host: HOST, url: guideUrl };
  const config = {
    ...settings,
    content,
    desk: { ...settings.desk, host: HOST, port: 0 },
  };
  const server = await startServer(
    { config, services },
    { servesPages: false },
  );
  await startVite(
    'dev/guide',
    GUIDE_PORT,
    { '/content': { target: server.contentUrl } },
    [createClockPlugin(clock)],
  );
  await startVite('apps/desk', settings.desk.port, {
    '/api': { target: server.deskUrl },
  });

  console.log(`
  Guide    ${guideUrl}
  Content  http://localhost:${content.port}/content/manifest.json
  Desk     http://localhost:${settings.desk.port}  (username ${TEST_LOGIN.username}, password ${TEST_LOGIN.password})

  Ctrl-C stops all three.
`);
  await waitForStopSignal();
  await server.stopServer();
  database.close();
}

await runDevServers().catch(reportFatalError);
process.exit();
