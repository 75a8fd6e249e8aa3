import { CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import { fromByteArray } from 'react-native-quick-base64';
import type { PdfThumbnailer } from '#shared/application/ports';
import { createFileUri } from './uris';

const JPEG_QUALITY = 50;

export const devicePdfThumbnailer: PdfThumbnailer = {
  createThumbnails: async pdf => {
    const filePath = `${CachesDirectoryPath}/sheets-${Date.now()}.pdf`;
    await writeFile(filePath, fromByteArray(pdf), 'base64');
    try {
      const thumbnails = await PdfThumbnail.generateAllPages(createFileUri(filePath), JPEG_QUALITY);
      return thumbnails.map(({ uri }) => uri);
    } finally {
      await unlink(filePath);
    }
  },
};
