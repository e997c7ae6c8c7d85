import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createDeskApp } from '../app';
import { createTestContext } from '../test/services';

const SAME_ORIGIN = { host: 'desk.example', origin: 'http://desk.example' };

let app;
let accounts;

beforeEach(async () => {
  const context = await createTestContext();
  ({ accounts } = context.services);
  await accounts.addAccount(TEST_LOGIN.username, TEST_LOGIN.password);
  app = await createDeskApp(context);
  await app.ready();
});
afterEach(() => vi.useRealTimers());

function postSignIn(options = {}) {
  return app.inject({
    method: 'POST',
    url: '/api/session',
    headers: SAME_ORIGIN,
    body: TEST_LOGIN,
    ...options,
  });
}

async function getSessionCookies() {
  const [{ name, value }] = (await postSignIn()).cookies;
  return { [name]: value };
}

async function getDraftStatus(cookies) {
  return (await app.inject({ url: '/api/draft', cookies })).statusCode;
}

/** Reads the router's own tree, so that hidden routes are included. */
function listRoutes() {
  const segments = [];
  return app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap(line => {
      const [, indent, segment, methods] =
        /^(.*)── (\S+)(?: \((.+)\))?$/.exec(line) ?? [];
      segments.splice((indent?.length - 1) / 4, Infinity, segment);
      return (
        methods?.split(', ').map(method => ({
          method,
          url: segments.join('').replace(/:\w+/g, '1'),
        })) ?? []
      );
    });
}

test('every route but sign-in refuses a visitor', async () => {
  const routes = listRoutes();
  const openRoutes = [];
  for (const route of routes) {
    if (
      (await app.inject({ ...route, headers: SAME_ORIGIN })).statusCode !== 401
    ) {
      openRoutes.push(`${route.method} ${route.url}`);
    }
  }
  expect(routes).toContainEqual({
    method: 'POST',
    url: '/api/releases/1/restore',
  });
  expect(openRoutes).toEqual([
    'GET /api/session',
    'HEAD /api/session',
    'POST /api/session',
  ]);
});

test('the cookie is HttpOnly, SameSite and expiring', async () => {
  expect((await postSignIn()).cookies).toMatchObject([
    { httpOnly: true, sameSite: 'Strict', path: '/api', maxAge: 604_800 },
  ]);
});

test('the cookie is Secure behind an HTTPS proxy', async () => {
  const headers = {
    host: '127.0.0.1:4001',
    origin: 'https://desk.example',
    'x-forwarded-host': 'desk.example',
    'x-forwarded-proto': 'https',
  };
  expect((await postSignIn({ headers })).cookies).toMatchObject([
    { secure: true },
  ]);
});

test.each([
  { origin: 'http://other.example' },
  { origin: 'http://desk.example:4000' },
  {},
])('refuses a write with %j', async origin => {
  const request = {
    method: 'POST',
    url: '/api/releases/1/restore',
    headers: { host: 'desk.example', ...origin },
  };
  expect(
    (await app.inject({ ...request, cookies: await getSessionCookies() }))
      .statusCode,
  ).toBe(403);
});

test.each([
  [
    'it expires',
    () =>
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 169 * 3_600_000 }),
  ],
  [
    'its account is reset',
    () => accounts.resetPassword(TEST_LOGIN.username, crypto.randomUUID()),
  ],
  ['its account is removed', () => accounts.removeAccount(TEST_LOGIN.username)],
  [
    'it signs out',
    cookies =>
      app.inject({
        method: 'DELETE',
        url: '/api/session',
        headers: SAME_ORIGIN,
        cookies,
      }),
  ],
])('a session ends when %s', async (_description, endSession) => {
  const cookies = await getSessionCookies();
  expect(await getDraftStatus(cookies)).toBe(200);
  await endSession(cookies);
  expect(await getDraftStatus(cookies)).toBe(401);
});

test('limits sign-in attempts from one address, but not from another', async () => {
  const attempts = await Promise.all(
    Array.from({ length: 10 }, () =>
      postSignIn({ body: { ...TEST_LOGIN, password: 'wrong' } }),
    ),
  );
  expect(attempts.map(response => response.statusCode)).toEqual(
    Array(10).fill(401),
  );
  expect((await postSignIn()).statusCode).toBe(429);
  expect(
    (
      await postSignIn({
        headers: { ...SAME_ORIGIN, 'x-forwarded-for': '203.0.113.9' },
      })
    ).statusCode,
  ).toBe(200);
});

test('says when there is no account', async () => {
  accounts.removeAccount(TEST_LOGIN.username);
  expect((await app.inject('/api/session')).json()).toEqual({
    username: null,
    hasAccounts: false,
  });
});

test('refuses an edit with invalid values, and names the field', async () => {
  const body = {
    edits: [
      {
        type: 'saveRow',
        table: 'categories',
        expected: null,
        values: { name: 'Pies', sortIndex: 'first' },
      },
    ],
  };
  const response = await app.inject({
    method: 'POST',
    url: '/api/draft/edits',
    headers: SAME_ORIGIN,
    body,
    cookies: await getSessionCookies(),
  });
  expect(response).toMatchObject({
    statusCode: 400,
    body: expect.stringContaining('sortIndex'),
  });
});

test('describes its routes in OpenAPI', async () => {
  const response = await app.inject({
    url: '/api/openapi.json',
    cookies: await getSessionCookies(),
  });
  expect(Object.keys(response.json().paths)).toContain('/api/live/changes');
});
