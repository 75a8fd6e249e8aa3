export * from './createProjectFileName';
export * from './dateFormats';
export * from './RecentProject';
export * from './recordDefinitions';
export * from './templates';
