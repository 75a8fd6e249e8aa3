export * from './drawLayerSection';
export * from './elementTypeDefinition';
export * from './familyErrors';
export * from './library/libraryEntries';
