export type * from './ports.types';
