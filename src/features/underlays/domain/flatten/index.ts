export * from './CadSource';
export * from './flattenDrawing';
export * from './indexedColours';
export * from './SourceShape';
export { composeTransforms, getObjectFrame, UNIT_SCALE, type Transform3 } from './transforms';
export { listExtremePoints } from './output/calculateFigureBounds';
export { checkPrimitiveCount } from './limits';
