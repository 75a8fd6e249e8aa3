export * from './createRecordId';
