export * from './heightVerdict';
export * from './riderHeight';
