import { FULL_TURN, WORLD_FRAME, type Bounds3, type Point3 } from '#shared/domain/geometry';
import { createMeshPart, NODE_NAMES, type MeshPart } from '../mesh/MeshPart';
import { getBoundsCentre } from '../sceneCoordinates';

const SECTOR_COUNT = 24;

/** The opacity at fractions of the radius. */
const RINGS = [
  { fraction: 0, opacity: 1 },
  { fraction: 0.45, opacity: 1 },
  { fraction: 0.58, opacity: 0.75 },
  { fraction: 0.8, opacity: 0.2 },
  { fraction: 1, opacity: 0 },
];

/** The ground moves and grows in steps, so that most edits leave it as it is. */
const SIZE_STEP_MM = 2000;

/** Keeps the ground from coinciding with the model's lowest faces. */
const CLEARANCE_MM = 5;

export interface Ground {
  readonly centre: Point3;
  /** A sphere of this radius about `centre` contains the model and its shadow. */
  readonly radius: number;
}

const UNIT_DISC = RINGS.slice(1).flatMap((outerRing, innerIndex) =>
  Array.from({ length: SECTOR_COUNT }, (_value, sectorIndex) => [
    createDiscVertex(RINGS[innerIndex], sectorIndex),
    createDiscVertex(outerRing, sectorIndex),
    createDiscVertex(outerRing, sectorIndex + 1),
    createDiscVertex(RINGS[innerIndex], sectorIndex),
    createDiscVertex(outerRing, sectorIndex + 1),
    createDiscVertex(RINGS[innerIndex], sectorIndex + 1),
  ]).flat(),
);

const DISC_COLOURS = Float32Array.from(UNIT_DISC.flatMap(({ opacity }) => Array(4).fill(opacity)));

function createDiscVertex(
  { fraction, opacity }: (typeof RINGS)[number],
  sectorIndex: number,
): { x: number; y: number; opacity: number } {
  const angle = (FULL_TURN * sectorIndex) / SECTOR_COUNT;
  return { x: fraction * Math.cos(angle), y: fraction * Math.sin(angle), opacity };
}

export function calculateGround(bounds: Bounds3): Ground {
  const { x, y } = getBoundsCentre(bounds);
  const diagonal = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const height = bounds.maxZ - bounds.minZ;
  return {
    centre: { x: roundToStep(x), y: roundToStep(y), z: bounds.minZ - CLEARANCE_MM },
    radius: roundToStep(diagonal + 1.5 * height) + SIZE_STEP_MM,
  };
}

function roundToStep(length: number): number {
  return Math.round(length / SIZE_STEP_MM) * SIZE_STEP_MM;
}

/** Returns a disc that receives the shadow and fades into the background. */
export function buildGroundMesh({ centre, radius }: Ground, origin: Point3): MeshPart {
  const points = UNIT_DISC.map(({ x, y }) => ({
    x: centre.x + radius * x,
    y: centre.y + radius * y,
    z: centre.z,
  }));
  const normals = points.map(() => WORLD_FRAME.zAxis);
  return {
    ...createMeshPart(NODE_NAMES.ground, { points, normals }, origin),
    colours: DISC_COLOURS,
  };
}
