export * from './distance';
export * from './localFrame';
