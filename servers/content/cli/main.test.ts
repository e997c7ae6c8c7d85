import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createPublicApp } from '../app';
import { FESTIVAL_DIRECTORY } from '../paths.constants';
import {
  createTemporaryDirectory,
  createTestContext,
  setTotal,
} from '../test/services';

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

function getPath(fileName) {
  return path.join(directory, fileName);
}

function runCommand(commandArguments, environment = {}) {
  const env = {
    ...process.env,
    INIT_CWD: directory,
    BOOTHWALK_DATABASE_PATH: getPath('content.db'),
    ...environment,
  };
  const nodeArguments = [
    '--import',
    'tsx',
    path.join(import.meta.dirname, 'main.ts'),
    ...commandArguments,
  ];
  return new Promise(resolve =>
    execFile(
      process.execPath,
      nodeArguments,
      { env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

test('the shipped bundle is what its sheets build', async () => {
  expect(
    await runCommand(['build', FESTIVAL_DIRECTORY, '--out', 'bundle.json']),
  ).toMatchObject({ exitCode: 0, stderr: '' });
  expect(readFileSync(getPath('bundle.json'), 'utf8')).toBe(
    readFileSync(path.join(FESTIVAL_DIRECTORY, 'bundle.json'), 'utf8'),
  );
});

test('a build with an error exits 1 and writes nothing', async () => {
  writeFileSync(getPath('mine.csv'), 'Booth,Item,Price\n1,Gyro,-5');
  const result = await runCommand([
    'build',
    FESTIVAL_DIRECTORY,
    '--menu',
    'mine.csv',
    '--out',
    'bundle.json',
  ]);
  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('error: mine.csv, row 2, column Price'),
  });
  expect(existsSync(getPath('bundle.json'))).toBe(false);
});

test('publish reaches a running service', async () => {
  const app = await createPublicApp(
    await createTestContext(getPath('content.db')),
  );
  await app.inject('/content/manifest.json');
  writeFileSync(getPath('mine.csv'), 'Name,Height\nComet,48"');
  await runCommand(['publish', FESTIVAL_DIRECTORY, '--rides', 'mine.csv']);
  const { bundleUrl } = (await app.inject('/content/manifest.json')).json();
  expect(
    (await app.inject(`/content/${bundleUrl}`)).json().rides,
  ).toMatchObject([{ name: 'Comet' }]);
});

test('ship downloads the live release', async () => {
  const context = await createTestContext();
  const { version } = setTotal(context.services, 3_000_000);
  const app = await createPublicApp(context);
  onTestFinished(() => app.close());
  await runCommand(['ship', '--out', 'bundle.json'], {
    BOOTHWALK_CONTENT_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
  });
  expect(JSON.parse(readFileSync(getPath('bundle.json'))).version).toBe(
    version,
  );
});

test('account add prints a password that signs in', async () => {
  const { stdout } = await runCommand(['account', 'add', 'Pat']);
  const { accounts } = (await createTestContext(getPath('content.db')))
    .services;
  expect(
    await accounts.createSession('pat', stdout.trim().split(' ').at(-1), 1000),
  ).toEqual(expect.any(String));
});

test('a backup restores over a damaged database, under a higher version', async () => {
  const { version } = setTotal(
    (await createTestContext(getPath('content.db'))).services,
    3_000_000,
  );
  await runCommand(['backup', 'backup.db']);
  writeFileSync(getPath('damaged.db'), 'not a database');
  expect(
    await runCommand(['restore', 'backup.db'], {
      BOOTHWALK_DATABASE_PATH: getPath('damaged.db'),
    }),
  ).toMatchObject({ exitCode: 0 });

  const { bundle } = (
    await createTestContext(getPath('damaged.db'))
  ).services.publisher.getLiveRelease();
  expect(bundle.halfPot.totalCents).toBe(3_000_000);
  expect(bundle.version).toBeGreaterThan(version);
});

test('restore refuses while the service has the database open', async () => {
  await createTestContext(getPath('content.db'));
  await runCommand(['backup', 'backup.db']);
  expect(await runCommand(['restore', 'backup.db'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Stop the service'),
  });
});
