export * from './describeCadReport';
export * from './readCadDrawing';
export * from './insertUnderlay';
export * from './underlayCommands';
export * from './createTracedWall';
export * from './cutDrawnOpenings';
