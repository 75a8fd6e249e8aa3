import type { Rasterizer, Size } from '#features/canvas/domain';
import type { DisplayList } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { Job } from '#shared/domain/job';
import { MM_PER_INCH } from '#shared/domain/units';
import { createExportError } from './exportErrors';
import { DEFAULT_EXPORT_SETTINGS, PNG_RESOLUTIONS } from './ExportSettings';
import { createPage, type Page } from './Page';
import { setPngResolution } from './setPngResolution';

/** At 4 bytes per pixel, the largest image takes 200 MB while it is written. */
const MAXIMUM_MEGAPIXELS = 50;
const MAXIMUM_SIDE_PIXELS = 16_384;

export function getPixelSize({ width, height }: Page, dotsPerInch: number): Size {
  const pixelsPerMm = dotsPerInch / MM_PER_INCH;
  return { width: Math.round(width * pixelsPerMm), height: Math.round(height * pixelsPerMm) };
}

export function findPixelSizeError({ width, height }: Size): RuleError | undefined {
  const isWithinLimits =
    width * height <= MAXIMUM_MEGAPIXELS * 1e6 && Math.max(width, height) <= MAXIMUM_SIDE_PIXELS;
  return isWithinLimits
    ? undefined
    : createExportError('imageTooLarge', `pixelSize ${width} × ${height} exceeds the limit`, {
        megapixels: MAXIMUM_MEGAPIXELS,
        sidePixels: MAXIMUM_SIDE_PIXELS,
      });
}

/** Returns the default resolution, or the highest lower one at which `page` is within the limits. */
export function selectDefaultResolution(page: Page | undefined): number {
  const isUsable = (dotsPerInch: number): boolean =>
    dotsPerInch <= DEFAULT_EXPORT_SETTINGS.dotsPerInch &&
    (!page || !findPixelSizeError(getPixelSize(page, dotsPerInch)));
  return Math.max(PNG_RESOLUTIONS[0], ...PNG_RESOLUTIONS.filter(isUsable));
}

/** `rasterizeBounds` must be the rasterizer of `displayList`. */
export function* writePng(
  displayList: DisplayList,
  requestedDotsPerInch: number | undefined,
  rasterizeBounds: Rasterizer,
): Job<Uint8Array> {
  const page = createPage(displayList);
  const dotsPerInch = requestedDotsPerInch ?? selectDefaultResolution(page);
  const pixelSize = getPixelSize(page, dotsPerInch);
  const error = findPixelSizeError(pixelSize);
  if (error) {
    throw error;
  }
  return setPngResolution(yield* rasterizeBounds(page.bounds, pixelSize), dotsPerInch);
}
