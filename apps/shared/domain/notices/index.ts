export * from './activeNotices';
