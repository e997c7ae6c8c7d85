export * from './desk.schema';
export * from './import.schema';
export * from './importLimits.constants';
export * from './labels.constants';
export * from './sheets.constants';
