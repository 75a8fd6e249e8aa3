export * from './groupBy';
export * from './hasSameItems';
export * from './MultiMap';
