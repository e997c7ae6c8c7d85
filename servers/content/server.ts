import { openDatabase } from './db/database';
import {
  readServerConfig,
  reportFatalError,
  waitForStopSignal,
} from './process';
import { createServices } from './services';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const config = readServerConfig();
  const database = openDatabase(config.database.path);
  const services = await createServices(database);
  const server = await startServer({ config, services }, { servesPages: true });
  console.log(
    `Guide and content: ${server.contentUrl}\nDesk: ${server.deskUrl}`,
  );

  await stopSignal;
  await server.stopServer();
  database.close();
}

await runServer().catch(reportFatalError);
