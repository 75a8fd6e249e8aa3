export * from './CanvasRecorder';
export * from './createRasterizer';
export * from './createTextureEmbeddingJob';
export { loadFont } from './loadFont';
export type { PaintResources } from './PrimitivePainter';
export { readImageFile } from './readImageFile';
export * from './recordPicture';
export { convertImageToFile, decodeImage, limitImageSize } from './skiaImages';
