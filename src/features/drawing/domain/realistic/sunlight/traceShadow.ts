import {
  calculateBounds2,
  expandBounds2,
  getBoundsCorners,
  hasBoundsOverlap2,
  dot3,
} from '#shared/domain/geometry';
import type { Bounds2, Face, Plane, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { clipLoop } from '../../projection/clipLoop';
import type { ProjectedElement } from '../../projection/projectElement';
import type { ViewBounds } from '../../projection/viewBounds';
import type { ViewFace } from '../../projection/ViewFace';
import { findVisibleFaces } from '../../visibility/findVisibleFaces';
import { traceOutline } from '../../visibility/traceOutline';
import { isBehindPlane } from '../clipGeometry';
import type { CasterTile } from './CasterIndex';
import type { Caster, CasterFace, CasterSolid } from './projectCaster';
import { convertToSunPlane, type SunFrame } from './SunFrame';

/** What rises less than this above a plane casts no shadow on it. */
const CLEARANCE_MM = 0.2;

/** Greater than the depth of any face, so that one solid is finished before the next begins. */
const SOLID_DEPTH = 1e8;
const ELEMENT_DEPTH = 2e8;

/** An area of a plane that faces the sun. */
export interface ShadowReceiver {
  /** In model coordinates. */
  readonly plane: Plane;
  /** In sun coordinates, like `bounds`. */
  readonly rings: readonly Ring[];
  readonly bounds: Bounds2;
}

interface ShadowSearch {
  readonly rings: readonly Ring[];
  readonly area: Bounds2;
  /** The receiver's plane with its clearance, in model and in sun coordinates. */
  readonly plane: Plane;
  readonly sunPlane: Plane;
  faceCount: number;
}

/**
 * Returns the part of `receiver` that is in shadow, in sun coordinates. Hidden-surface removal
 * unites the shadows: a mask covers everything around the receiver, and each shadow lies behind
 * those before it, so a caster that can add nothing is rejected by its bounds.
 */
export function* traceShadow(
  receiver: ShadowReceiver,
  tiles: readonly CasterTile[],
  sunFrame: SunFrame,
): Job<Ring[]> {
  const plane = { normal: receiver.plane.normal, distance: receiver.plane.distance + CLEARANCE_MM };
  const sunPlane = convertToSunPlane(sunFrame, plane);
  const area = expandBounds2(receiver.bounds, 1);
  const search: ShadowSearch = { rings: receiver.rings, area, plane, sunPlane, faceCount: 0 };

  const casters = new Set<Caster>();
  for (const tile of tiles) {
    tile.casters
      .filter(
        ({ bounds, geometry }) =>
          hasBoundsOverlap2(bounds, area) && !isBehindPlane(geometry.bounds, plane),
      )
      .forEach(caster => casters.add(caster));
    yield;
  }
  const elements = Array.from(casters, caster => createShadowElement(caster, search));
  const visibleFaces = yield* findVisibleFaces(elements, area);
  return traceOutline(visibleFaces.filter(({ face }) => face.nearestDepth > 0));
}

function createShadowElement(
  { id, geometry, bounds, getSolids }: Caster,
  search: ShadowSearch,
): ProjectedElement {
  return {
    id,
    geometry,
    isContinuedAbove: undefined,
    bounds: setDepth(bounds, ELEMENT_DEPTH),
    getSolids: () =>
      getSolids()
        .filter(({ owner }) => !isBehindPlane(owner.part.solid.bounds, search.plane))
        .map(solid => ({
          part: solid.owner.part,
          bounds: setDepth(solid.bounds, SOLID_DEPTH),
          getProjection: () => ({ faces: listShadowFaces(solid, search), cutPolylines: [] }),
        })),
  };
}

function setDepth({ minX, minY, maxX, maxY }: Bounds2, nearestDepth: number): ViewBounds {
  return { minX, minY, maxX, maxY, nearestDepth };
}

/** The mask, at depth 0, precedes the first shadow, so a receiver without any costs nothing. */
function listShadowFaces({ owner, getFaces }: CasterSolid, search: ShadowSearch): ViewFace[] {
  const { area, sunPlane } = search;
  const faces: ViewFace[] = [];

  function addFace(source: Face, rings: readonly Ring[], bounds: Bounds2): void {
    const depth = search.faceCount++;
    faces.push({
      owner,
      source,
      rings,
      bounds,
      slopeX: 0,
      slopeY: 0,
      offset: depth,
      nearestDepth: depth,
    });
  }

  getFaces().forEach(face => {
    if (hasBoundsOverlap2(face.bounds, area) && !isBehindPlane(face.bounds, sunPlane)) {
      const rings = clipFace(face, sunPlane);
      if (rings.length === 0) {
        return;
      }
      if (search.faceCount === 0) {
        addFace(face.source, [getBoundsCorners(area), ...search.rings], area);
      }
      addFace(face.source, rings, calculateBounds2(rings[0]));
    }
  });
  return faces;
}

/** Keeps the part of `face` on the sunny side of the plane. */
function clipFace({ loops }: CasterFace, { normal, distance }: Plane): Ring[] {
  return loops
    .map(loop =>
      clipLoop(
        loop.map(point => ({ x: point.x, y: point.y, z: dot3(normal, point) })),
        distance,
        -1,
      ),
    )
    .filter(ring => ring.length > 2);
}
