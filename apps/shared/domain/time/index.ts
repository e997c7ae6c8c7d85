export * from './duration.constants';
export * from './timeZone';
export * from './zonedTime';
export * from './timestamp';
