export * from './CadSource';
export * from './flattenDrawing';
export * from './indexedColours';
export * from './SourceShape';
export { getObjectFrame, UNIT_SCALE } from './transforms';
