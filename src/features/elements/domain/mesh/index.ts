export * from './ChunkWriter';
export * from './createMeshElement';
export * from './getRepresentedCategory';
export * from './ImportedComponent';
export { listWorldInstances, listWorldSwings } from './meshGeometry';
export * from './meshInstances';
export * from './propertySets';
export { importDefinition } from './referenceImport';
