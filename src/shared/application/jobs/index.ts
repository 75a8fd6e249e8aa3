export * from './startJob';
export * from './createTaskQueue';
