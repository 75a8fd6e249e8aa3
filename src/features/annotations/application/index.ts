export * from './createAnnotations';
export * from './styleCommands';
export * from './tagElements';
