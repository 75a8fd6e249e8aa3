import { toByteArray } from 'base64-js';
import type { PDFDocument, PDFRef } from 'pdf-lib';
import {
  isPngBase64,
  listTextures,
  type DisplayList,
  type ImageSource,
} from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import type { StageRunner } from '../StageRunner';

/** Embeds each image of the pages once. A key is unique only within its page, so content decides. */
export async function embedImages(
  pdf: PDFDocument,
  displayLists: readonly DisplayList[],
  runJob: StageRunner,
): Promise<Map<ImageSource, PDFRef>> {
  const refsByImage = new Map<ImageSource, PDFRef>();
  const refsByContent = new Map<string, PDFRef>();
  const images = displayLists.flatMap(({ groups }) =>
    listTextures(groups).map(({ image }) => image),
  );
  for (const image of new Set(images)) {
    if ('base64Chunks' in image) {
      const base64 = image.base64Chunks.join('');
      const ref = refsByContent.get(base64) ?? (await embedImage(pdf, base64, runJob));
      refsByContent.set(base64, ref);
      refsByImage.set(image, ref);
    }
  }
  return refsByImage;
}

async function embedImage(pdf: PDFDocument, base64: string, runJob: StageRunner): Promise<PDFRef> {
  const bytes = await runJob(decodeBase64(base64));
  return (await (isPngBase64(base64) ? pdf.embedPng(bytes) : pdf.embedJpg(bytes))).ref;
}

const CHARACTERS_PER_STEP = 16_384;

function* decodeBase64(base64: string): Job<Uint8Array> {
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let byteCount = 0;
  for (let index = 0; index < base64.length; index += CHARACTERS_PER_STEP) {
    const part = toByteArray(base64.slice(index, index + CHARACTERS_PER_STEP));
    bytes.set(part, byteCount);
    byteCount += part.length;
    yield;
  }
  return bytes.subarray(0, byteCount);
}
