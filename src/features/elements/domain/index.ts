export * from './createElementBase';
export * from './ElementDefinition';
export * from './elementDefinitions';
export * from './elementGeometry';
export * from './parameters';
export * from './wall';
