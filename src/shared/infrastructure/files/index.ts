export * from './createFileServices';
