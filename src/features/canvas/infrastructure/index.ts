export * from './CanvasRecorder';
export * from './createRasterizer';
export { loadFont } from './loadFont';
export type { PaintResources } from './PrimitivePainter';
export * from './recordPicture';
