export * from './hooks/useViewDrawing';
