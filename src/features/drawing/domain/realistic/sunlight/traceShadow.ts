import { createOverlapTest, expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import type { Bounds2, Plane, Ring } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { FaceOwner, Outline, ViewFace } from '../../projection/ViewFace';
import { createPartition, type Partition } from '../../visibility/Cell';
import { findEnclosingCell, isOccluded } from '../../visibility/cellQueries';
import { insertFace } from '../../visibility/insertFace';
import { traceBorders } from '../../visibility/traceBorders';
import { traceOutline } from '../../visibility/traceOutline';
import { isBehindPlane } from '../clipGeometry';
import type { CasterTile } from './CasterIndex';
import { clipCasterFace, sortBySize, type Caster, type CasterSolid } from './projectCaster';
import { convertToSunPlane, type SunFrame } from './SunFrame';

/** What rises less than this above a plane casts no shadow on it. */
const CLEARANCE_MM = 0.2;

/** The mask and the shadow lie at depth 0 but are inserted at this one, so they fill only gaps. */
const INSERTION_DEPTH = 1;

const CASTERS_PER_STEP = 50;
const SOLIDS_PER_STEP = 6;

/** An area of a plane that faces the sun. Its outline is in sun coordinates. */
export interface ShadowReceiver extends Outline {
  /** In model coordinates. */
  readonly plane: Plane;
}

interface ShadowSearch {
  readonly receiver: ShadowReceiver;
  readonly partition: Partition;
  readonly isInArea: (bounds: Bounds2) => boolean;
  /** The receiver's plane with its clearance, in model and in sun coordinates. */
  readonly plane: Plane;
  readonly sunPlane: Plane;
  /** Undefined until a caster reaches the receiver's bounds. */
  shadow: ViewFace | undefined;
}

/**
 * Returns the part of `receiver` that is in shadow, in sun coordinates. A partition unites the
 * shadows. A mask covers everything around the receiver, so a caster that can add nothing is
 * rejected by its bounds.
 */
export function* traceShadow(
  receiver: ShadowReceiver,
  tiles: readonly CasterTile[],
  sunFrame: SunFrame,
): Job<Ring[]> {
  const plane = { normal: receiver.plane.normal, distance: receiver.plane.distance + CLEARANCE_MM };
  const area = expandBounds2(receiver.bounds, 1);
  const search: ShadowSearch = {
    receiver,
    partition: createPartition(area),
    isInArea: createOverlapTest(area),
    plane,
    sunPlane: convertToSunPlane(sunFrame, plane),
    shadow: undefined,
  };
  const casters = listCasters(tiles, search);
  const addToShadow = (solid: CasterSolid): void => addSolid(solid, search);
  for (let index = 0; index < casters.length; index++) {
    const solids = listReachingSolids(casters[index], search);
    if (solids.length > 0) {
      yield* runInBatches(solids, addToShadow, SOLIDS_PER_STEP);
    } else if (index % CASTERS_PER_STEP === 0) {
      yield;
    }
  }
  yield;
  if (!search.shadow) {
    return [];
  }
  const visibleFaces = yield* traceBorders(search.partition);
  return traceOutline(visibleFaces.filter(({ face }) => face === search.shadow));
}

function listCasters(tiles: readonly CasterTile[], { isInArea, plane }: ShadowSearch): Caster[] {
  const casters = new Set<Caster>();
  for (const tile of tiles.filter(({ bounds }) => isInArea(bounds))) {
    for (const caster of tile.casters) {
      if (isInArea(caster.bounds) && !isBehindPlane(caster.geometry.bounds, plane)) {
        casters.add(caster);
      }
    }
  }
  return sortBySize(Array.from(casters));
}

function listReachingSolids(caster: Caster, search: ShadowSearch): CasterSolid[] {
  const { partition, isInArea, plane } = search;
  if (isOccluded(partition.root, caster.bounds, INSERTION_DEPTH)) {
    return [];
  }
  return caster
    .getSolids()
    .filter(
      ({ bounds, owner }) => isInArea(bounds) && !isBehindPlane(owner.part.solid.bounds, plane),
    );
}

function addSolid({ owner, bounds, getBatch }: CasterSolid, search: ShadowSearch): void {
  const { partition, isInArea, sunPlane } = search;
  const cell = findEnclosingCell(partition.root, bounds);
  const batch = !isOccluded(cell, bounds, INSERTION_DEPTH) && getBatch();
  if (!batch || !isInArea(batch.bounds) || isBehindPlane(batch.bounds, sunPlane)) {
    return;
  }
  for (const face of batch.faces) {
    const outline = isInArea(face.bounds) && clipCasterFace(face, sunPlane);
    if (outline && isInArea(outline.bounds)) {
      search.shadow ??= maskReceiver(owner, search);
      const faceCell = findEnclosingCell(cell, outline.bounds);
      if (!isOccluded(faceCell, outline.bounds, INSERTION_DEPTH)) {
        insertFace(faceCell, search.shadow, outline, partition.bounds);
      }
    }
  }
}

/** Covers everything around the receiver. Returns the one face that all of its shadows share. */
function maskReceiver(owner: FaceOwner, { partition, receiver }: ShadowSearch): ViewFace {
  const { root, bounds } = partition;
  const createFace = (rings: readonly Ring[]): ViewFace => ({
    owner,
    source: undefined,
    rings,
    bounds,
    slopeX: 0,
    slopeY: 0,
    offset: 0,
    nearestDepth: INSERTION_DEPTH,
  });
  const mask = createFace([getBoundsCorners(bounds), ...receiver.rings]);
  insertFace(root, mask, mask, bounds);
  return createFace(receiver.rings);
}
