export * from './canReshapeDependents';
export * from './Document';
export * from './listReferencedIds';
export * from './normalizeRecord';
export * from './recordQueries';
export * from './RecordReader';
export * from './readBlob';
export * from './selectRecordSchema';
