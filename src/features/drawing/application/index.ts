export * from './createViewDrawing';
