import type { ExportedFile, ShareSheet } from '#shared/application/ports';

async function downloadFile({ fileName, mimeType, content }: ExportedFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

export const browserShareSheet: ShareSheet = { shareFile: downloadFile, saveFile: downloadFile };
