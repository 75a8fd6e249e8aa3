export * from './cadChunkText';
export * from './CadDrawing';
export * from './cadFileErrors';
