export * from './Job';
export * from './runInBatches';
