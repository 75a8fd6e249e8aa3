export { findRevisionId } from './fileHeader';
export * from './loadProjectFile';
export * from './parseProjectFile';
export * from './ProjectRevision';
export * from './serializeProjectFile';
export * from './journalLines';
export { validateDocumentSize } from './fileSize';
