export * from './formatMoney';
export * from './parseDollars';
