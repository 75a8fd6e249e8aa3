export * from './createProject';
export * from './JobRunner';
export * from './openProject';
export * from './ProjectServices';
export * from './ProjectSession';
export * from './recentProjectActions';
export * from './RecentProjectStore';
