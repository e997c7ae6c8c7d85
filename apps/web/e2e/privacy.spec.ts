import { expect, test } from './support/fixtures';
import { findFoodRow, getVisibleText, saveHeight } from './support/guide';

const GEOLOCATION = { latitude: 38.412037, longitude: -87.758139 };
const OWN_FILES =
  /^\/(|index\.html|sw\.js|registerSW\.js|manifest\.webmanifest|[\w-]+\.(png|svg)|assets\/[\w.-]+|content\/manifest\.json|content\/bundles\/\d+\.json)$/;
const STANDARD_HEADERS =
  /^(accept.*|cache-control|connection|host|if-modified-since|if-none-match|origin|pragma|referer|sec-.*|service-worker|upgrade-insecure-requests|user-agent)$/;

test.use({
  serviceWorkers: 'allow',
  permissions: ['geolocation'],
  geolocation: GEOLOCATION,
});

async function makeWholeVisit(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await getVisibleText(page, 'Nearest').click();
  await (await findFoodRow(page, 'Baklava')).click();
  await page.getByTestId('offering-star').first().click();
  await page.reload();
  await getVisibleText(page, 'Show on map').first().click();
  await page.getByTestId('map-chip-restroom').click();
  await page.reload();
  await expect(page.getByTestId('map-position')).toBeAttached();
  await page.getByTestId('tab-schedule').click();
  await page.getByTestId('tab-rides').click();
  await saveHeight(page, '43.5');
  await page.getByTestId('tab-more').click();
  await expect(page.getByTestId('data-status')).toContainText('Updated');
}

test('a whole visit sends nothing about the visitor', async ({
  page,
  context,
  baseURL,
}) => {
  const sentRequests = new Set();
  context.on('request', request => sentRequests.add(request));
  // What the service worker answers never leaves the device.
  context.on(
    'response',
    response =>
      response.fromServiceWorker() && sentRequests.delete(response.request()),
  );
  await makeWholeVisit(page);

  const requests = [...sentRequests].map(request => ({
    url: request.url(),
    method: request.method(),
    headers: request.headers(),
  }));
  expect(requests.map(({ url }) => url)).toContain(
    `${baseURL}/content/manifest.json`,
  );
  for (const { url, method, headers } of requests) {
    expect(method).toBe('GET');
    expect(url.replace(baseURL, '')).toMatch(OWN_FILES);
    expect(
      Object.keys(headers).filter(name => !STANDARD_HEADERS.test(name)),
    ).toEqual([]);
    expect(headers.referer ?? '').toBe('');
    expect(JSON.stringify({ url, headers })).not.toMatch(
      /baklava|38\.41|87\.75|43\.5/i,
    );
  }
  expect(await context.cookies()).toEqual([]);
});

test('key-value storage holds only favorites and the rider', async ({
  page,
}) => {
  await makeWholeVisit(page);
  const keys = await page.evaluate(() =>
    [...Object.keys(localStorage), ...Object.keys(sessionStorage)].sort(),
  );
  expect(keys).toEqual(['boothwalk.favorites', 'boothwalk.rider']);
});

test('the content security policy allows nothing inline or foreign', async ({
  request,
}) => {
  const policy = (await request.get('/')).headers()['content-security-policy'];
  const sources = policy
    .split(';')
    .flatMap(directive => directive.trim().split(' ').slice(1));
  expect(policy).toContain("default-src 'none'");
  expect(
    sources.filter(source => !/^'(self|none|sha256-.*)'$/.test(source)),
  ).toEqual([]);
});
