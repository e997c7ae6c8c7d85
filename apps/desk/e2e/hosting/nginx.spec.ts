import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { findFreePort, startNginx } from '../../../../dev/nginx';
import { ROOT_DIRECTORY } from '../../../../dev/productionService';
import {
  test as base,
  expect,
  expectToast,
  signIn,
  submitForm,
} from '../support/fixtures';

const MIME_TYPES =
  'types { text/html html; text/css css; text/javascript js; image/svg+xml svg; }';
/** nginx counts its one second of freshness in whole seconds. */
const CACHE_EXPIRY_MS = 2100;

const test = base.extend({
  /** A real nginx on config/nginx.conf, with its names, ports and paths replaced by local ones. */
  proxyHost: async ({ service, workerDirectory }, use) => {
    const directory = mkdtempSync(path.join(workerDirectory, 'nginx-'));
    const certificateOptions =
      '-x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
    execFileSync('openssl', ['req', ...certificateOptions.split(' ')], {
      cwd: directory,
      stdio: 'pipe',
    });
    const port = await findFreePort();
    const replacements = {
      'listen 80': `listen 127.0.0.1:${await findFreePort()}`,
      'listen 443': `listen 127.0.0.1:${port}`,
      'http://127.0.0.1:4000;': `${service.guideUrl};`,
      'http://127.0.0.1:4001;': `${service.deskUrl};`,
      'guide.example.org': '127.0.0.1',
      'desk.example.org': 'localhost',
      '/etc/ssl/boothwalk': directory,
      '/var/cache': directory,
      '/srv/boothwalk': ROOT_DIRECTORY,
    };
    const config = Object.entries(replacements).reduce(
      (text, [from, to]) => text.replaceAll(from, to),
      readFileSync(path.join(ROOT_DIRECTORY, 'config/nginx.conf'), 'utf8'),
    );
    const stopNginx = startNginx(directory, MIME_TYPES + config);
    await use({
      directory,
      guideUrl: `https://127.0.0.1:${port}`,
      deskUrl: `https://localhost:${port}`,
    });
    stopNginx();
  },
});

test.use({ ignoreHTTPSErrors: true });

test('the last release is still served while the service is down', async ({
  page,
  guide,
  proxyHost,
  service,
  openOtherBrowser,
}) => {
  await signIn(page, proxyHost.deskUrl);
  await submitForm(page, { 'New total': '48250' }, 'Publish total');
  await expectToast(page, 'Published');
  await guide.goto(`${proxyHost.guideUrl}/more`);
  await expect(guide.getByText('$48,250')).toBeVisible();

  await service.stopService();
  await setTimeout(CACHE_EXPIRY_MS);
  const newVisitor = await openOtherBrowser();
  await newVisitor.goto(`${proxyHost.guideUrl}/more`);
  await expect(newVisitor.getByText('$48,250')).toBeVisible();
});

test('the desk’s cookie is Secure', async ({ page, context, proxyHost }) => {
  await signIn(page, proxyHost.deskUrl);
  expect(await context.cookies()).toMatchObject([
    { secure: true, httpOnly: true, sameSite: 'Strict' },
  ]);
});

test('an unchanged manifest is revalidated without a body', async ({
  request,
  proxyHost,
}) => {
  const url = `${proxyHost.guideUrl}/content/manifest.json`;
  const headers = (await request.get(url)).headers();
  expect(headers['cache-control']).toBe('no-cache');
  expect(
    (
      await request.get(url, { headers: { 'if-none-match': headers.etag } })
    ).status(),
  ).toBe(304);
});

test('no visitor’s request is logged, failed ones included', async ({
  request,
  proxyHost,
  service,
}) => {
  await service.stopService();
  const statuses = [];
  for (const urlPath of [
    '/',
    '/assets/missing.js',
    '/content/bundles/1.json',
  ]) {
    statuses.push((await request.get(proxyHost.guideUrl + urlPath)).status());
  }
  expect(statuses).toEqual([200, 404, 502]);
  for (const fileName of ['access.log', 'error.log']) {
    expect(
      readFileSync(path.join(proxyHost.directory, fileName), 'utf8'),
    ).not.toContain('127.0.0.1');
  }
});
