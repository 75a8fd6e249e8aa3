export interface PdfThumbnailer {
  /** Resolves to the URI of an image of each page. The system may delete the images later. */
  createThumbnails(pdf: Uint8Array): Promise<string[]>;
}
