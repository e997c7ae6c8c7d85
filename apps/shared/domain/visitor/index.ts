export * from './visitor.schema';
