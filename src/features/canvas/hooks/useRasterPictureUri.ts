import { Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { startJob, type RunningJob } from '#shared/application/jobs';
import { formatImageUri, listTextures, type DisplayList } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import {
  encodeBase64Chunks,
  fitPicture,
  type Rasterizer,
  type Size,
  type Viewport,
} from '../domain';
import { createRasterizer } from '../infrastructure';
import { useStableCallback } from './useStableCallback';

/** Pictures are drawn one after another, so that a grid of swatches does not block input. */
let lastPicture: Promise<void> = Promise.resolve();

function* rasterizePicture(
  rasterizeBounds: Rasterizer,
  { centreX, centreY, mmPerPoint }: Viewport,
  { width, height }: Size,
): Job<string> {
  const bounds = {
    minX: centreX - (width * mmPerPoint) / 2,
    minY: centreY - (height * mmPerPoint) / 2,
    maxX: centreX + (width * mmPerPoint) / 2,
    maxY: centreY + (height * mmPerPoint) / 2,
  };
  const bytes = yield* rasterizeBounds(bounds, {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  });
  return formatImageUri((yield* encodeBase64Chunks(bytes)).join(''));
}

/**
 * Returns the fitted picture as Skia draws it, dark on white, because react-native-svg has no
 * perspective patterns and is too slow for a dense drawing. It is undefined without either, and
 * stays as it was while the next one is drawn.
 */
export function useRasterPictureUri(
  displayList: DisplayList,
  { width, height }: Size,
  padding: number,
  isDense: boolean,
): string | undefined {
  const { assetStore } = useServices();
  const showError = useStableCallback(useErrorToast());
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const size = { width, height };
    const viewport = fitPicture(displayList.bounds, size, padding);
    if (!viewport || (!isDense && listTextures(displayList.groups).length === 0)) {
      setUri(undefined);
      return undefined;
    }
    let isCurrent = true;
    let job: RunningJob<string> | undefined;
    const drawPicture = async (): Promise<void> => {
      const rasterizer = await createRasterizer(Skia, assetStore, displayList, 'jpeg');
      job = isCurrent ? startJob(rasterizePicture(rasterizer, viewport, size)) : undefined;
      const outcome = await job?.outcome;
      if (outcome && !outcome.isCancelled) {
        setUri(outcome.value);
      }
    };
    lastPicture = lastPicture.then(() => (isCurrent ? drawPicture() : undefined)).catch(showError);
    return () => {
      isCurrent = false;
      job?.cancel();
    };
  }, [assetStore, displayList, width, height, padding, isDense, showError]);

  return uri;
}
