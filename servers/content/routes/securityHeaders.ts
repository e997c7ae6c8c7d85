import { CONTENT_SECURITY_POLICY } from '@boothwalk/config';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** For pages and the desk's API. The two content routes skip it: they are JSON, and asked for constantly. */
export async function registerSecurityHeaders(
  app: FastifyInstance,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...CONTENT_SECURITY_POLICY, 'frame-ancestors': ["'none'"] },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
}
