import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@boothwalk/shared/domain';
import {
  credentialsSchema,
  type Credentials,
  type SessionInfo,
} from '@boothwalk/shared/domain/deskApi';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { normalizeUsername } from '../services/account.service';
import type { RoutePlugin } from './route.types';

export const SESSION_COOKIE = 'boothwalk_session';

/** Cookies ignore ports, so the path keeps this one out of the guide's requests on a shared host. */
const COOKIE_OPTIONS = {
  path: '/api',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

function getAttemptedUsername(request: FastifyRequest): string {
  return normalizeUsername((request.body as Credentials).username);
}

/** Checked in order, so that one address cannot use up an account's whole allowance. */
const ATTEMPT_LIMITS = [
  {
    max: 10,
    keyGenerator: (request: FastifyRequest) =>
      `${request.ip} ${getAttemptedUsername(request)}`,
  },
  { max: 40, keyGenerator: (request: FastifyRequest) => request.ip },
  { max: 50, keyGenerator: getAttemptedUsername },
];

export const registerSessionRoutes: RoutePlugin = async (
  app,
  { config, services: { accounts } },
) => {
  await app.register(rateLimit, { global: false });
  const limiters = ATTEMPT_LIMITS.map(limit =>
    app.createRateLimit({ ...limit, timeWindow: ATTEMPT_WINDOW_MS }),
  );
  const lifetimeMs = config.desk.sessionHours * HOUR_MS;

  app.get(
    '/session',
    { schema: { summary: 'Who is signed in' } },
    (request): SessionInfo => ({
      username: request.username || null,
      hasAccounts: accounts.listUsernames().length > 0,
    }),
  );

  app.post(
    '/session',
    { schema: { summary: 'Sign in', body: credentialsSchema } },
    async (request, reply): Promise<SessionInfo> => {
      for (const countAttempt of limiters) {
        const limit = await countAttempt(request);
        if (!limit.isAllowed && limit.isExceeded) {
          reply.header('retry-after', limit.ttlInSeconds);
          throw app.httpErrors.tooManyRequests(
            'Too many attempts. Try again in 15 minutes.',
          );
        }
      }
      const token = await accounts.createSession(
        request.body.username,
        request.body.password,
        lifetimeMs,
      );
      if (token === null) {
        throw app.httpErrors.unauthorized(
          'That username and password do not match.',
        );
      }
      reply.setCookie(SESSION_COOKIE, token, {
        ...COOKIE_OPTIONS,
        maxAge: Math.round(lifetimeMs / SECOND_MS),
      });
      return { username: getAttemptedUsername(request), hasAccounts: true };
    },
  );

  app.delete(
    '/session',
    { schema: { summary: 'Sign out' } },
    (request, reply): SessionInfo => {
      if (request.username === '') {
        throw app.httpErrors.unauthorized('You are already signed out.');
      }
      accounts.endSession(request.cookies[SESSION_COOKIE] ?? '');
      reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
      return { username: null, hasAccounts: true };
    },
  );
};
