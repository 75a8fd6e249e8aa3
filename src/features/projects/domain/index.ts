export * from './createProjectFileName';
export * from './dateFormats';
export * from './RecentProject';
// Unlike `export *`, a named export evaluates its module on first use, not at launch.
export { RECORD_DEFINITIONS } from './recordDefinitions';
export * from './templates';
