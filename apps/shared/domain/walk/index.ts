export * from './planLink';
export * from './qrCode';
export * from './walkPlan';
