import type { Config } from '@boothwalk/config';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account on the desk's port. Empty when there is none. */
    username: string;
  }
}

export interface AppContext {
  config: Config;
  services: Services;
}

export type RoutePlugin = FastifyPluginAsyncZod<AppContext>;
