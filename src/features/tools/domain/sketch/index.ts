export * from './addTrimmedEdge';
export { moveSketchEdge, moveSketchVertex } from './moveSketchEdges';
export * from './SketchEdge';
export * from './findSketchedElement';
