export * from './ChunkWriter';
export * from './createMeshElement';
export * from './getRepresentedCategory';
export * from './ImportedComponent';
export { listWorldInstances } from './meshGeometry';
export { buildInstanceSolid, readMesh, type PlacedMesh } from './meshInstances';
export { readPropertySets, type PropertySet } from './propertySets';
export { importDefinition } from './referenceImport';
