export * from './createFileBaseName';
