export { isDietaryPhrase } from './dietary';
export * from './searchIndex';
export * from './searchItems';
