export * from './collectInBatches';
export * from './Job';
export * from './mapInBatches';
export * from './mapJobs';
export * from './roundProgress';
export * from './runInBatches';
export * from './scaleProgress';
export * from './sortInBatches';
