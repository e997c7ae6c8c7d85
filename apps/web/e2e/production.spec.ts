import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, startService } from '../../../dev/productionService';
import { CLOCK_PATH } from '../../../dev/scenario.constants';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { expect, test } from './support/fixtures';

test('no production build holds anything from dev/', () => {
  const code = [
    'apps/web/dist/assets',
    'apps/desk/dist/assets',
    'servers/content/dist',
  ]
    .map(directory => path.join(ROOT_DIRECTORY, directory))
    .flatMap(directory =>
      readdirSync(directory)
        .filter(name => name.endsWith('.js'))
        .map(name => readFileSync(path.join(directory, name), 'utf8')),
    )
    .join('');
  const markers = [
    'boothwalk.favorites',
    TEST_LOGIN.password,
    CLOCK_PATH,
    'getWatcherCount',
    'goOffline',
  ];
  expect(markers.filter(marker => code.includes(marker))).toEqual([
    'boothwalk.favorites',
  ]);
});

test('the service stops cleanly on a signal', async ({ workerDirectory }) => {
  const service = await startService(path.join(workerDirectory, 'signal.db'));
  expect(await (await fetch(`${service.guideUrl}/health`)).json()).toEqual({
    status: 'ok',
    version: 1,
  });
  expect(await service.stopService()).toBe(0);
});

test('the service names a port that is taken', async ({
  workerDirectory,
  baseURL,
}) => {
  const { port } = new URL(baseURL);
  await expect(
    startService(path.join(workerDirectory, 'port.db'), {
      BOOTHWALK_DESK_PORT: port,
    }),
  ).rejects.toThrow(
    new RegExp(`Exit code 1: .*desk.port.*port ${port} is already in use`, 's'),
  );
});
