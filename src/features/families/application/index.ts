export * from './familyTypeCommands';
export * from './layerCommands';
export { deleteType, duplicateType } from './typeCommands';
export * from './drawTypeAxonometric';
export * from './addImportedFamilies';
export * from './createScratchEditor';
export * from './importFamily';
