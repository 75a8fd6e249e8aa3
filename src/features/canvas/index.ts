export * from './components/CanvasAnchors';
export * from './components/DisplayListPicture';
export * from './components/DrawingCanvas';
export * from './hooks/useLayoutSize';
export * from './hooks/usePointerGestures';
export * from './hooks/useScreenColourResolver';
export * from './hooks/useStableCallback';
export * from './hooks/useTextContext';
export {
  convertImageToFile,
  createRasterizer,
  createTextureEmbeddingJob,
  decodeImage,
  limitImageSize,
} from './infrastructure';
