export * from './collectInBatches';
export * from './Job';
export * from './runInBatches';
export * from './scaleProgress';
export * from './sortInBatches';
