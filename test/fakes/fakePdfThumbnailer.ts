import { PDFDocument } from 'pdf-lib';

export const fakePdfThumbnailer = {
  createThumbnails: async pdf =>
    (await PDFDocument.load(pdf)).getPageIndices().map(index => `file:///cache/page-${index}.jpg`),
};
