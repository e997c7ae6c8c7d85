export * from './halfPot';
