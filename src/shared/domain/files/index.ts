export * from './createFileBaseName';
export * from './fileSizeLimit';
