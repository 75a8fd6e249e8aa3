export * from './createFileServices';
export * from './devicePdfThumbnailer';
