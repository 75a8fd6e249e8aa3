import { add2, createUnitVector, FULL_TURN, scale2, WORLD_FRAME } from '#shared/domain/geometry';
import type { Point3 } from '#shared/domain/geometry';
import { createMeshPart, NODE_NAMES, type MeshPart } from '../mesh/MeshPart';
import type { Ground } from './ground';
import { LAWN_TEXTURE } from './PaletteSource';

const SECTOR_COUNT = 24;

type Ring = readonly [radiusFactor: number, opacity: number];

const CORE_RINGS: readonly Ring[] = [
  [0, 1],
  [0.45, 1],
];
const RIM_RINGS: readonly Ring[] = [
  [0.45, 1],
  [0.58, 0.75],
  [0.8, 0.2],
  [1, 0],
];
const LANDSCAPE_CORE_RINGS: readonly Ring[] = [
  [0, 1],
  [0.5, 1],
  [1.5, 1],
];
const LANDSCAPE_RIM_RINGS: readonly Ring[] = [
  [1.5, 1],
  [4, 0.72],
  [12, 0.45],
  [60, 0],
];

/**
 * Returns a disc that receives the shadow and fades into the background. The core of a lawn is
 * opaque, or it could be blended over the glass in front of it.
 */
export function buildGroundParts(ground: Ground, origin: Point3): MeshPart[] {
  if (ground.kind === 'plain') {
    return [CORE_RINGS, RIM_RINGS].map(rings =>
      buildRings(NODE_NAMES.ground, rings, ground, origin),
    );
  }
  const isLandscape = ground.kind === 'landscape';
  return [
    buildRings(NODE_NAMES.lawn, isLandscape ? LANDSCAPE_CORE_RINGS : CORE_RINGS, ground, origin),
    buildRings(NODE_NAMES.lawnRim, isLandscape ? LANDSCAPE_RIM_RINGS : RIM_RINGS, ground, origin),
  ];
}

function buildRings(
  nodeName: string,
  rings: readonly Ring[],
  { kind, centre, radius }: Ground,
  origin: Point3,
): MeshPart {
  const vertices = rings.slice(1).flatMap((ring, index) => listBandVertices(rings[index], ring));
  const offsets = vertices.map(({ ring: [radiusFactor], sectorIndex }) =>
    scale2(createUnitVector((FULL_TURN * sectorIndex) / SECTOR_COUNT), radiusFactor * radius),
  );
  const points = offsets.map(offset => ({ ...add2(centre, offset), z: centre.z }));
  const normals = points.map(() => WORLD_FRAME.zAxis);
  const repeats = offsets.flatMap(({ x, y }) => [
    x / LAWN_TEXTURE.widthMm,
    y / LAWN_TEXTURE.heightMm,
  ]);
  return {
    ...createMeshPart(nodeName, { points, normals }, origin),
    colours: Float32Array.from(vertices.flatMap(({ ring: [, opacity] }) => Array(4).fill(opacity))),
    textureCoordinates: kind === 'plain' ? undefined : Float32Array.from(repeats),
  };
}

/** Returns two triangles for each sector between two rings. */
function listBandVertices(inner: Ring, outer: Ring): { ring: Ring; sectorIndex: number }[] {
  return Array.from({ length: SECTOR_COUNT }, (_value, sectorIndex) => [
    { ring: inner, sectorIndex },
    { ring: outer, sectorIndex },
    { ring: outer, sectorIndex: sectorIndex + 1 },
    { ring: inner, sectorIndex },
    { ring: outer, sectorIndex: sectorIndex + 1 },
    { ring: inner, sectorIndex: sectorIndex + 1 },
  ]).flat();
}
