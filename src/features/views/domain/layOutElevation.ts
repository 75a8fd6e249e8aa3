import { findEnclosure, getWallLayout } from '#features/elements/domain';
import { findLevelAbove, getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader, SectionView } from '#features/model/domain';
import {
  addScaled2,
  calculateBounds2,
  convertToLocalPoint,
  dot2,
  expandBounds2,
  getBoundsCorners,
  getLeftNormal,
  intersectRegions,
} from '#shared/domain/geometry';
import type { Bounds2, Frame3, Point2, Ring } from '#shared/domain/geometry';
import { calculateModelBounds } from './calculateModelBounds';
import { findFacedWall } from './findFacedWall';
import { getSectionFrame } from './getViewFrame';
import { getDefaultScale } from './viewScales';

const NORTH = { x: 0, y: 1 };
const EXTERIOR_MARGIN_MM = 2000;
/** Includes the inner part of the cut walls and slabs, which frames the room. */
const INTERIOR_MARGIN_MM = 100;

type ElevationLayout = Pick<SectionView, 'sectionLine'> & Partial<SectionView>;

/**
 * Returns the extents of an elevation that looks from `point` at the nearest wall. Inside an
 * enclosure it is cropped to that room, at twice the default scale.
 */
export function layOutElevation(model: ModelReader, levelId: Id, point: Point2): ElevationLayout {
  const facedWall = findFacedWall(model, levelId, point);
  const lineEnd = addScaled2(point, getLeftNormal(facedWall?.viewDirection ?? NORTH), -1);
  const frame = getSectionFrame({ sectionLine: [point, lineEnd] });
  const enclosure = findEnclosure(model, levelId, point);
  if (!facedWall || !enclosure) {
    const bounds = expandBounds2(calculateModelBounds(model, frame), EXTERIOR_MARGIN_MM);
    const sectionLine = createCentredLine(point, frame, bounds);
    return { sectionLine, groundLine: [bounds.minX, bounds.maxX].map(x => ({ x, y: 0 })) };
  }

  const { thickness, topElevation } = getWallLayout(facedWall.wall, model);
  const { minX, maxX, maxY: depth } = measureVisiblePart(enclosure.region[0], frame);
  const minY = getLevelElevation(model, levelId);
  const maxY = Math.min(topElevation, findLevelAbove(model, levelId)?.elevation ?? Infinity);
  const cropBox = expandBounds2({ minX, minY, maxX, maxY }, INTERIOR_MARGIN_MM);
  return {
    sectionLine: createCentredLine(point, frame, cropBox),
    cropBox,
    farClip: depth + thickness + INTERIOR_MARGIN_MM,
    scale: getDefaultScale(model) / 2,
  };
}

/** The marker is drawn at the middle of the line, which covers the width of `bounds`. */
function createCentredLine(
  centre: Point2,
  { xAxis }: Frame3,
  bounds: Bounds2,
): SectionView['sectionLine'] {
  const centreX = dot2(xAxis, centre);
  const halfLength = Math.max(centreX - bounds.minX, bounds.maxX - centreX);
  return [addScaled2(centre, xAxis, -halfLength), addScaled2(centre, xAxis, halfLength)];
}

/** Returns the bounds of the part of `ring` in front of the viewer: view x, and the depth as y. */
function measureVisiblePart(ring: Ring, frame: Frame3): Bounds2 {
  const localRing = ring
    .map(point => convertToLocalPoint(frame, { ...point, z: 0 }))
    .map(({ x, z }) => ({ x, y: -z }));
  const front = getBoundsCorners({ ...calculateBounds2(localRing), minY: -INTERIOR_MARGIN_MM });
  return calculateBounds2(intersectRegions([[localRing]], [[front]]).flat(2));
}
