export * from './FieldInput';
export * from './fields';
export * from './Form';
export * from './FormDialog';
export * from './PositionButton';
export * from './timeRange';
