export * from './strings/common.strings';
export * from './strings/location.strings';
export * from './theme.constants';
