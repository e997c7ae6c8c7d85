export * from './foodResults';
export * from './offeringDetails';
