export * from './groupBy';
export * from './MultiMap';
