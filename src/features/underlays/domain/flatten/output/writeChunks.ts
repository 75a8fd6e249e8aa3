import { MAXIMUM_CHUNK_LENGTH } from '#features/model/domain';
import { groupBy, sumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  getBoundsCentre2,
  getLongestSide,
  type Bounds2,
} from '#shared/domain/geometry';
import { encodeCadChunk, type CadBatch, type CadChunk } from '../../cad';
import { countVertices } from '../Figure';
import { createPrimitive, mergePrimitiveBounds, type FlatPrimitive } from './FlatPrimitive';
import { CHUNK_VERTEX_COUNT, splitFigure } from './splitFigure';

/** A drawing of up to 100 m keeps 0.001 mm, whatever its unit. */
const MINIMUM_STEPS_PER_DRAWING = 1e8;

/** A drawing in metres keeps 0.1 mm, whatever its size. */
const MINIMUM_DECIMAL_COUNT = 4;

/** The difference of two such integers is exact. */
const MAXIMUM_STEP_COUNT = 1e15;

const MEDIAN_SAMPLE_COUNT = 200;
const MAXIMUM_HALF_SHARE = 0.9;

/** Encodes `primitives` in chunks of neighbours. The size of `mainBounds` sets the precision. */
export function writeChunks(primitives: readonly FlatPrimitive[], mainBounds: Bounds2): CadChunk[] {
  const decimalCount = Math.ceil(
    Math.log10(MINIMUM_STEPS_PER_DRAWING / getLongestSide(mainBounds)),
  );
  const parts = primitives.flatMap(primitive =>
    countVertices(primitive.figure) > CHUNK_VERTEX_COUNT
      ? splitFigure(primitive.figure).map(figure => createPrimitive(figure, primitive.style))
      : primitive,
  );
  return writeGroup(parts, Math.max(MINIMUM_DECIMAL_COUNT, decimalCount));
}

function writeGroup(primitives: readonly FlatPrimitive[], decimalCount: number): CadChunk[] {
  if (sumBy(primitives, ({ figure }) => countVertices(figure)) <= CHUNK_VERTEX_COUNT) {
    const bounds = mergePrimitiveBounds(primitives);
    const reach = Math.max(1, -bounds.minX, -bounds.minY, bounds.maxX, bounds.maxY);
    const exactDecimalCount = Math.floor(Math.log10(MAXIMUM_STEP_COUNT / reach));
    const stepsPerUnit = 10 ** Math.min(decimalCount, exactDecimalCount);
    const data = encodeCadChunk(groupIntoBatches(primitives), bounds, stepsPerUnit);
    // Many different styles can make a chunk too long.
    if (data.length <= MAXIMUM_CHUNK_LENGTH) {
      return [{ bounds, data }];
    }
  }
  return splitAtMedian(primitives).flatMap(half => writeGroup(half, decimalCount));
}

function groupIntoBatches(primitives: readonly FlatPrimitive[]): CadBatch[] {
  return Array.from(
    groupBy(primitives, ({ style }) => style),
    ([style, group]) => ({
      style,
      paths: group.flatMap(({ figure }) => (figure.kind === 'path' ? [figure.vertices] : [])),
      fills: group.flatMap(({ figure }) => (figure.kind === 'fill' ? [figure.rings] : [])),
      texts: group.flatMap(({ figure }) => (figure.kind === 'text' ? [figure.line] : [])),
    }),
  );
}

/** Splits across the longer axis, or by index if most primitives have the same centre. */
function splitAtMedian(primitives: readonly FlatPrimitive[]): FlatPrimitive[][] {
  const stride = Math.ceil(primitives.length / MEDIAN_SAMPLE_COUNT);
  const centres = primitives
    .filter((_, index) => index % stride === 0)
    .map(({ bounds }) => getBoundsCentre2(bounds));
  const { minX, minY, maxX, maxY } = calculateBounds2(centres);
  const axis = maxX - minX > maxY - minY ? 'x' : 'y';
  const median = centres.sort((a, b) => a[axis] - b[axis])[Math.floor(centres.length / 2)][axis];
  const halves = Array.from(
    groupBy(primitives, ({ bounds }) => getBoundsCentre2(bounds)[axis] < median).values(),
  );
  if (halves.every(half => half.length < primitives.length * MAXIMUM_HALF_SHARE)) {
    return halves;
  }
  const middleIndex = Math.floor(primitives.length / 2);
  return [primitives.slice(0, middleIndex), primitives.slice(middleIndex)];
}
