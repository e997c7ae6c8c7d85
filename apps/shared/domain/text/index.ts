export * from './editDistance';
export * from './formatCount';
export * from './hashText';
export * from './normalizeText';
export * from './sortByName';
export * from './stemWord';
export * from './wordFilter';
