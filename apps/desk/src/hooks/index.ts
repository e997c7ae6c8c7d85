export * from './useDraft';
export * from './useFeedback';
export * from './useLive';
export * from './useThemeVariables';
