export * from './phaseStatus';
export * from './Scope';
export * from './scopeQueries';
