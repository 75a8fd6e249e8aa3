export * from './BoundedCache';
export * from './extrema';
export * from './groupBy';
export * from './hasSameItems';
export * from './MultiMap';
export * from './sums';
