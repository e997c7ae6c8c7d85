export * from './appLinks.ts';
export type { Config } from './config.schema.ts';
export * from './contentSecurityPolicy.ts';
export { readConfig } from './readConfig.ts';
