import type { PathPrimitive } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';

type Contours = PathPrimitive['contours'];

const POINTS_PER_STEP = 500;

/** Returns the text of each batch of `contours`. A pattern can have tens of thousands. */
export function* formatContours(
  contours: Contours,
  formatBatch: (batch: Contours) => string,
): Job<string[]> {
  const texts: string[] = [];
  for (let startIndex = 0; startIndex < contours.length;) {
    const endIndex = findBatchEnd(contours, startIndex);
    texts.push(formatBatch(contours.slice(startIndex, endIndex)));
    startIndex = endIndex;
    yield;
  }
  return texts;
}

function findBatchEnd(contours: Contours, startIndex: number): number {
  let index = startIndex;
  for (let pointCount = 0; pointCount < POINTS_PER_STEP && index < contours.length; index++) {
    pointCount += contours[index].length;
  }
  return index;
}
