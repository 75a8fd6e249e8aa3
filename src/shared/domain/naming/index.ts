export * from './uniqueNames';
export * from './normalizeSearchText';
