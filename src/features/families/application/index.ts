export * from './familyTypeCommands';
export * from './layerCommands';
export { deleteType, duplicateType } from './typeCommands';
