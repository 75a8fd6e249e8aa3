export * from './copyLevel';
export * from './createLevel';
export * from './createReferencePlane';
export * from './gridCommands';
export * from './spacingCommands';
