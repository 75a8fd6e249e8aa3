export { createLevelPlan } from '../domain';
export * from './createElevation';
export * from './createSection';
export * from './viewCommands';
export * from './visibilityCommands';
export * from './setSun';
export * from './cameraCommands';
export * from './fitSectionBox';
