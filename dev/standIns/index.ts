export * from './adjustableClock';
export * from './fakeContentSource';
export * from './fakeLocation';
export * from './memoryFileStore';
export * from './memoryStorage';
