import type { Id } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import {
  hasBoundsOverlap2,
  isBoundsInside2,
  type Bounds2,
  type Point2,
} from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { ElementSymbol } from '../elements/ElementSymbol';
import { cropPolylines } from '../graphics/cropPolylines';
import type { Projection } from '../projection/Projection';
import { projectBounds } from '../projection/viewBounds';
import type { VisibleFace } from '../visibility/VisibleFace';

const COORDINATES_PER_BORDER = 4;
const ELEMENTS_PER_STEP = 10;

/** The visible part of an element in one tile, without a reference to its solids. */
export interface DrawnBody {
  readonly id: Id;
  /** Of the whole element. */
  readonly bounds: Bounds2;
  /** For each border of a visible face: x and y of its start, then of its end. */
  readonly borderCoordinates: Float64Array;
}

/** What a selection rectangle needs of a drawing whose solids have been freed. */
export interface DrawnElements {
  readonly bodies: readonly DrawnBody[];
  readonly symbols: readonly ElementSymbol[];
}

export function* listDrawnBodies(
  faceLists: readonly (readonly VisibleFace[])[],
  projection: Projection,
): Job<DrawnBody[]> {
  const bodies: DrawnBody[] = [];
  for (const tileFaces of faceLists) {
    const facesByElement = groupBy(tileFaces, ({ face }) => face.owner.elementId);
    yield* runInBatches(
      Array.from(facesByElement.values()),
      faces => bodies.push(createDrawnBody(faces, projection)),
      ELEMENTS_PER_STEP,
    );
  }
  return bodies;
}

function createDrawnBody(faces: readonly VisibleFace[], projection: Projection): DrawnBody {
  const { owner, bounds: faceBounds } = faces[0].face;
  const borders = faces.flatMap(face => face.borders);
  const borderCoordinates = new Float64Array(COORDINATES_PER_BORDER * borders.length);
  borders.forEach(({ start, end }, index) =>
    borderCoordinates.set([start.x, start.y, end.x, end.y], COORDINATES_PER_BORDER * index),
  );
  const bounds = projectBounds(projection, owner.geometry.bounds) ?? faceBounds;
  return { id: owner.elementId, bounds, borderCoordinates };
}

export function hasBorderInBounds(body: DrawnBody, bounds: Bounds2): boolean {
  if (isBoundsInside2(body.bounds, bounds)) {
    return true;
  }
  return (
    hasBoundsOverlap2(body.bounds, bounds) && cropPolylines(listBorders(body), bounds).length > 0
  );
}

function listBorders({ borderCoordinates }: DrawnBody): Point2[][] {
  const getPoint = (offset: number): Point2 => ({
    x: borderCoordinates[offset],
    y: borderCoordinates[offset + 1],
  });
  return Array.from({ length: borderCoordinates.length / COORDINATES_PER_BORDER }, (_, index) => [
    getPoint(COORDINATES_PER_BORDER * index),
    getPoint(COORDINATES_PER_BORDER * index + 2),
  ]);
}
