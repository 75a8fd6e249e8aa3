export * from './uniqueNames';
