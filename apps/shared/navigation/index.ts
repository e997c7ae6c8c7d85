export * from './GuideNavigator';
export type * from './types';
