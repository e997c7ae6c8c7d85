export * from './boothNumber';
export * from './bundle.schema';
export type * from './content.types';
export * from './contentIndex';
export { areHeightLimitsOrdered } from './integrityChecks';
export * from './validateBundle';
export * from './featureKinds.constants';
