export * from './describeCadReport';
export * from './readCadDrawing';
