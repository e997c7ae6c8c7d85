export * from './planLink';
export * from './walkPlan';
