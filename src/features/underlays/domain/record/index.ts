export * from './drawingUnits';
export * from './placeDrawing';
export * from './underlayDefinition';
export * from './underlayErrors';
export * from './underlayPlacement';
export * from './underlayQueries';
export * from './readChunk';
export * from './listSwingRadii';
