import { findMaximumBy } from '#shared/domain/collections';
import {
  convertToRadians,
  createHorizontalPlane,
  createSlopedPlane,
  getCurveLength,
  getDirection2,
  getLeftNormal,
  getLoopCurves,
  getPlaneZ,
  getTotalArea,
  getTotalLoopLength,
  intersectRegions,
  POINT_TOLERANCE_MM,
  scale2,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { createRoofError } from '../roofErrors';
import {
  createSharedEdgeFinder,
  FACE_TOLERANCE_MM,
  mergeRegions,
  simplifyRegions,
  type RoofFace,
} from '../RoofFace';
import { sweepWavefront } from '../skeleton/sweepWavefront';
import type { Footprint } from './footprintEdges';
import {
  findUntrimmedOutline,
  getEaveOutline,
  type EaveEdge,
  type EaveOutline,
} from './getEaveOutline';

/** Events that are about one tolerance apart can be misjudged. Another tolerance separates them. */
const SWEEP_TOLERANCES_MM = [0.01, 0.07, 0.002, 0.4];

/**
 * Returns faces that cover the outline once. Untrimmed eaves are level, as a continuous gutter needs,
 * and the lowest face is at a z of 0 where it crosses the boundary.
 */
export function buildFootprintFaces(footprint: Footprint): RoofFace[] {
  const untrimmedOutline = findUntrimmedOutline(footprint);
  const outline = untrimmedOutline ?? getEaveOutline(footprint);
  const faces = findOutlineFaces(outline, getEaveZ(outline));
  if (!faces) {
    throw createRoofError(
      'slopesDoNotMeet',
      `slopes ${JSON.stringify(footprint.slopes)} give no faces that cover the boundary`,
    );
  }
  return untrimmedOutline ? trimFaces(faces, getEaveOutline(footprint).regions) : faces;
}

function trimFaces(faces: readonly RoofFace[], regions: readonly Region[]): RoofFace[] {
  return faces.flatMap(face =>
    simplifyRegions(intersectRegions([face.region], regions), FACE_TOLERANCE_MM).map(region => ({
      ...face,
      region,
    })),
  );
}

export function findOutlineFaces(outline: EaveOutline, eaveZ: number): RoofFace[] | undefined {
  const area = getTotalArea(outline.regions);
  const perimeter = getTotalLoopLength(outline.regions.flat());
  for (const tolerance of SWEEP_TOLERANCES_MM) {
    const faces = sweepOutline(outline, eaveZ, tolerance);
    if (Math.abs(getTotalArea(faces.map(face => face.region)) - area) < tolerance * perimeter) {
      return faces;
    }
  }
  return undefined;
}

export function getEaveZ({ loops }: EaveOutline): number {
  const slopedEaves = loops.flat().filter(eave => eave.slope !== null);
  return -Math.min(...slopedEaves.map(eave => eave.overhang * getRiseRatio(eave)));
}

export function getRiseRatio({ slope }: EaveEdge): number {
  return slope === null ? 0 : Math.tan(convertToRadians(slope));
}

function sweepOutline({ loops }: EaveOutline, eaveZ: number, tolerance: number): RoofFace[] {
  const segments = loops.flatMap(loop =>
    loop.map((eave, index) => ({
      eave,
      start: eave.start,
      end: loop[(index + 1) % loop.length].start,
      source: {
        direction: getDirection2(eave.start, eave.end),
        speed: eave.slope === null ? 0 : 1 / getRiseRatio(eave),
      },
    })),
  );
  const areas = sweepWavefront(segments, tolerance);
  if (!areas) {
    return [];
  }
  const slopedSegments = segments.filter(({ eave }) => eave.slope !== null);
  const faces = slopedSegments.flatMap(({ eave, source }) => {
    const gradient = scale2(getLeftNormal(source.direction), getRiseRatio(eave));
    const plane = createSlopedPlane(eave.start, eaveZ, gradient);
    const regions = areas.regionsBySource.get(source) ?? [];
    return regions.map(region => ({ region, plane, isCurved: eave.isCurved }));
  });
  const extensions = areas.unsweptRegions.map(region => extendAdjacentFace(region, faces));
  return mergeCoplanarFaces([...faces, ...extensions]);
}

/** Continues the face that shares the longest edge with `region`. Without one the roof is flat. */
function extendAdjacentFace(region: Region, faces: readonly RoofFace[]): RoofFace {
  const sharedEdges = region.flatMap(getLoopCurves).flatMap(createSharedEdgeFinder(faces));
  const longestEdge = findMaximumBy(sharedEdges, getCurveLength);
  return { region, plane: longestEdge?.neighbour.plane ?? createHorizontalPlane(0) };
}

function mergeCoplanarFaces(faces: readonly RoofFace[]): RoofFace[] {
  const groups: RoofFace[][] = [];
  faces.forEach(face => {
    const group = groups.find(([first]) => isOnPlaneOf(face, first) && isOnPlaneOf(first, face));
    if (group) {
      group.push(face);
    } else {
      groups.push([face]);
    }
  });
  return groups.flatMap(group =>
    group.length > 1
      ? mergeRegions(group.map(face => face.region)).map(region => ({ ...group[0], region }))
      : group,
  );
}

function isOnPlaneOf(face: RoofFace, other: RoofFace): boolean {
  const difference = subtractPlanes(face.plane, other.plane);
  return face.region[0].every(point => Math.abs(getPlaneZ(difference, point)) < POINT_TOLERANCE_MM);
}
