import { getDistance2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { CadBatch, CadChunk } from '../cad';
import { readChunkBatches } from './readChunk';

/** The bulges of arcs of 85° and 95°. */
const QUARTER_BULGE = { minimum: 0.389, maximum: 0.44 };
/** A sample of about 100,000 vertices is enough to find doors. */
const MAXIMUM_CHUNK_COUNT = 25;

/** Returns the radii of a drawing's quarter circles, which in a plan are mostly door swings. */
export function* listSwingRadii(chunks: readonly CadChunk[]): Job<number[]> {
  const interval = Math.ceil(chunks.length / MAXIMUM_CHUNK_COUNT);
  const radii: number[] = [];
  yield* runInBatches(
    chunks.filter((_chunk, index) => index % interval === 0),
    chunk => readChunkBatches(chunk).forEach(batch => addSwingRadii(batch, radii)),
    1,
  );
  return radii;
}

function addSwingRadii({ paths }: CadBatch, radii: number[]): void {
  paths.forEach(path => {
    for (let index = 1; index < path.length; index++) {
      const bulge = Math.abs(path[index - 1].bulge ?? 0);
      if (bulge > QUARTER_BULGE.minimum && bulge < QUARTER_BULGE.maximum) {
        radii.push(getDistance2(path[index - 1], path[index]) / Math.SQRT2);
      }
    }
  });
}
