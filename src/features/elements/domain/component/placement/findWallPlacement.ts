import type { Component, ModelReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findArc,
  getCurvePoint,
  getCurveTangent,
  getDistance2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  scale2,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { getAxisRotation, getPlacementAxis } from '../../placement/pointPlacement';
import { getWallLayout, type WallLayout } from '../../wall';
import { getComponentBounds } from '../componentGeometry';
import { getComponentBuilder } from '../readComponentType';
import { closeSideGap } from './sideGaps';

/** The face of a wall that is turned to a point. */
interface FacingSide {
  readonly curve: Curve;
  /** 1 for the left of `curve`, -1 for its right. */
  readonly sign: number;
  readonly faceOffset: number;
  readonly distanceAlong: number;
  /** From the face to the point; negative inside the wall. */
  readonly distance: number;
}

/**
 * Returns `component` with its back against the nearest wall, and its side against a corner or a
 * neighbour. Returns undefined if the gap behind it would be wider than `toleranceMm`.
 */
export function findWallPlacement(
  model: ModelReader,
  component: Component,
  toleranceMm: number,
): Component | undefined {
  const { point, depth, typeId } = component;
  const { group, isCeilingMounted } = getComponentBuilder(model, typeId);
  if (isCeilingMounted || group === 'planting') {
    return undefined;
  }
  const reach = depth / 2 + toleranceMm;
  const { minZ, maxZ } = getComponentBounds(component, model);
  const area = expandBounds2(calculateBounds2([point]), reach);
  const sides = model
    .searchElements(extrudeBounds(area, minZ + JOIN_TOLERANCE_MM, maxZ - JOIN_TOLERANCE_MM), [
      'wall',
    ])
    .flatMap(wall => findFacingSide(getWallLayout(wall, model), point) ?? [])
    .filter(({ distance }) => distance <= reach);
  const side = findMinimumBy(sides, candidate => candidate.distance);
  if (!side) {
    return undefined;
  }
  const aligned = alignBack(component, side);
  return side.curve.bulge ? aligned : closeSideGap(model, aligned, toleranceMm);
}

/**
 * Returns `component` against the same side of a wall that has moved from `before` to `after`.
 * Returns undefined if its back did not touch the wall, or if the wall no longer passes it.
 */
export function moveComponentWithWall(
  component: Component,
  before: WallLayout,
  after: WallLayout,
): Component | undefined {
  const [oldSide, newSide] = [before, after].map(layout => findFacingSide(layout, component.point));
  if (!oldSide || !newSide || !isSamePlacement(component, alignBack(component, oldSide))) {
    return undefined;
  }
  const { sign } = oldSide;
  const faceOffset = sign > 0 ? after.leftOffset : after.rightOffset;
  return alignBack(component, { ...newSide, sign, faceOffset });
}

function isSamePlacement(a: Component, b: Component): boolean {
  return (
    isSamePoint2(a.point, b.point, JOIN_TOLERANCE_MM) &&
    isSamePoint2(getPlacementAxis(a), getPlacementAxis(b))
  );
}

function findFacingSide(layout: WallLayout, point: Point2): FacingSide | undefined {
  const { curve } = layout;
  const { distanceAlong, leftOffset } = projectOntoCurve(curve, point);
  const sign = leftOffset >= layout.centreOffset ? 1 : -1;
  const faceOffset = sign > 0 ? layout.leftOffset : layout.rightOffset;
  return distanceAlong >= 0 && distanceAlong <= layout.length
    ? { curve, sign, faceOffset, distanceAlong, distance: sign * (leftOffset - faceOffset) }
    : undefined;
}

function alignBack(
  component: Component,
  { curve, sign, faceOffset, distanceAlong }: FacingSide,
): Component {
  const { width, depth } = component;
  const point = getCurvePoint(curve, distanceAlong, faceOffset);
  const arc = findArc(curve);
  // On the inside of an arc, the back is a chord of the face.
  const radius = arc && sign * arc.sweepAngle > 0 ? getDistance2(point, arc.centre) : 0;
  const sagitta = radius - Math.sqrt(Math.max(0, radius ** 2 - (width / 2) ** 2));
  return {
    ...component,
    point: getCurvePoint(curve, distanceAlong, faceOffset + sign * (sagitta + depth / 2)),
    rotation: getAxisRotation(scale2(getCurveTangent(curve, distanceAlong), -sign)),
  };
}
