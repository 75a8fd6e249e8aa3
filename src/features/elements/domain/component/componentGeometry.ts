import { getFamilyType, getLevelElevation } from '#features/model/domain';
import type { Component, RecordReader } from '#features/model/domain';
import {
  addScaled2,
  calculateBounds2,
  createRegion,
  extrudeBounds,
  getLeftNormal,
  scale2,
  transformPoints,
  transformSolid,
  uniteRegions,
} from '#shared/domain/geometry';
import type { Bounds3, Point2, Region, Ring, SolidTransform } from '#shared/domain/geometry';
import type { ElementInstance } from '../ElementDefinition';
import { getSlotMaterialId } from '../family';
import { getPlacementAxis } from '../placement/pointPlacement';
import { getPrototype } from '../prototypes';
import type { ComponentBuilder, ComponentSize } from './ComponentBuilder';
import { getComponentBuilder } from './readComponentType';
import { centreInterval, createRectangle } from './shapes';

/** Returns the plan point that is `x` to the right of the centre and `y` behind it. */
export function getComponentPoint(component: Component, x: number, y: number): Point2 {
  const axis = getPlacementAxis(component);
  return addScaled2(addScaled2(component.point, axis, x), getLeftNormal(axis), y);
}

/** Its edges are the front, the right side, the back and the left side. */
export function getComponentFootprint(component: Component): Ring {
  return createRectangle(
    centreInterval(0, component.width),
    centreInterval(0, component.depth),
  ).map(({ x, y }) => getComponentPoint(component, x, y));
}

export function getBaseElevation(component: Component, records: RecordReader): number {
  return getLevelElevation(records, component.levelId) + component.heightOffset;
}

export function getComponentBounds(component: Component, records: RecordReader): Bounds3 {
  const base = getBaseElevation(component, records);
  const area = calculateBounds2(getComponentFootprint(component));
  return extrudeBounds(area, base, base + component.height);
}

export function getComponentInstance(component: Component, records: RecordReader): ElementInstance {
  const type = getFamilyType(records, component.typeId);
  const builder = getComponentBuilder(records, component.typeId);
  const size = getBuildSize(builder, component);
  const { plan, scaleZ, offsetZ } = getFamilyTransform(component, size, records);
  const transform = { plan: { ...plan, e: 0, f: 0 }, scaleZ, offsetZ: 0 };
  const family = records.getRecord('families', type.familyId);
  const prototype = getPrototype(
    family,
    { size, transform, materials: type.materials },
    parameters =>
      builder.buildParts(parameters.size).map(({ slot, solid, mesh }) => ({
        solid: transformSolid(solid, parameters.transform),
        ...(mesh ?? { materialId: getSlotMaterialId(type, slot) }),
      })),
  );
  return { prototype, offset: { x: plan.e, y: plan.f, z: offsetZ } };
}

/** Returns the rings of the plan symbol in model coordinates. */
export function buildComponentRings(component: Component, records: RecordReader): Ring[] {
  const builder = getComponentBuilder(records, component.typeId);
  const size = getBuildSize(builder, component);
  const { plan } = getFamilyTransform(component, size, records);
  return builder.buildSymbol(size).map(ring => transformPoints(plan, ring));
}

export function getComponentSilhouette(component: Component, records: RecordReader): Region[] {
  return uniteRegions(buildComponentRings(component, records).map(ring => createRegion(ring)));
}

/** Below half of a family's usual size, its parts of fixed thickness would be inverted. */
export function getBuildSize({ types }: ComponentBuilder, size: ComponentSize): ComponentSize {
  const [[width, depth, height]] = Object.values(types);
  return {
    width: Math.max(size.width, width / 2),
    depth: Math.max(size.depth, depth / 2),
    height: Math.max(size.height, height / 2),
  };
}

/** Maps a family that was built at `buildSize` to the component's size and position. */
function getFamilyTransform(
  component: Component,
  buildSize: ComponentSize,
  records: RecordReader,
): SolidTransform {
  const { depth, height, isMirrored } = component;
  const signedWidth = isMirrored ? -component.width : component.width;
  const axis = getPlacementAxis(component);
  const xAxis = scale2(axis, signedWidth / buildSize.width);
  const yAxis = scale2(getLeftNormal(axis), -depth / buildSize.depth);
  const origin = getComponentPoint(component, -signedWidth / 2, depth / 2);
  return {
    plan: { a: xAxis.x, b: xAxis.y, c: yAxis.x, d: yAxis.y, e: origin.x, f: origin.y },
    scaleZ: height / buildSize.height,
    offsetZ: getBaseElevation(component, records),
  };
}
