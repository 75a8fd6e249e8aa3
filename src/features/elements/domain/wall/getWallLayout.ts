import isEqual from 'fast-deep-equal';
import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type { Layer, RecordReader, Wall } from '#features/model/domain';
import { getCurveLength, type Curve } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import { getFaceBounds } from '../roof/RoofFace';
import { getVerticalExtent } from '../verticalExtent';
import { getWallBand } from './attachment/getWallBand';
import { listAttachedFaces, listAttachedUndersides } from './attachment/topFaces';

/** Offsets are measured to the left of the base line, so `rightOffset < leftOffset`. */
export interface WallLayerLayout extends Layer {
  readonly leftOffset: number;
  readonly rightOffset: number;
}

/** A wall's position and size before joins and openings. */
export interface WallLayout {
  /** The base line. */
  readonly curve: Curve;
  readonly length: number;
  readonly thickness: number;
  /** The offsets of the faces and of the centre line, measured to the left of `curve`. */
  readonly leftOffset: number;
  readonly rightOffset: number;
  readonly centreOffset: number;
  /** In the order of the type, from exterior to interior. */
  readonly layers: readonly WallLayerLayout[];
  readonly baseElevation: number;
  /** No part of the wall is higher. */
  readonly topElevation: number;
  /** The top where no attached roof or floor is above the wall. */
  readonly unattachedTopElevation: number;
}

/** The fraction of the thickness that lies on the exterior side of the base line. */
const EXTERIOR_FRACTIONS = { finishExt: 0, center: 0.5, finishInt: 1 };

/** Clipping is slow, and bounds and rules ask for a layout many times but cannot use derivations. */
const attachedTopsByWall = new WeakMap<Wall, { inputs: unknown[]; elevation: number }>();

export function isTopAttached({ attachedTopIds = [] }: Wall): boolean {
  return attachedTopIds.length > 0;
}

/** False if the wall's own top applies, even if an attached roof cuts it. */
export function isTopRaised(wall: Wall): boolean {
  return isTopAttached(wall) && !wall.isHeightLimited;
}

export function getWallLayout(wall: Wall, records: RecordReader): WallLayout {
  const layout = getUnattachedLayout(wall, records);
  return isTopRaised(wall)
    ? { ...layout, topElevation: getAttachedTopElevation(wall, layout, records) }
    : layout;
}

function getAttachedTopElevation(wall: Wall, layout: WallLayout, records: RecordReader): number {
  // A join extends the wall by about its thickness.
  const band = getWallBand(layout, -layout.thickness, layout.length + layout.thickness);
  const inputs = [band, layout.topElevation, listAttachedUndersides(wall, records)];
  const cachedTop = attachedTopsByWall.get(wall);
  if (cachedTop && isEqual(cachedTop.inputs, inputs)) {
    return cachedTop.elevation;
  }
  const { maxZ } = getFaceBounds(listAttachedFaces(wall, records, band, layout.topElevation));
  const elevation = Math.max(layout.topElevation, Math.ceil(maxZ));
  attachedTopsByWall.set(wall, { inputs, elevation });
  return elevation;
}

function getUnattachedLayout(wall: Wall, records: RecordReader): WallLayout {
  const type = getLayeredType(records, wall.typeId);
  const thickness = getTotalThickness(type);
  const exteriorThickness = thickness * EXTERIOR_FRACTIONS[wall.locationLine];
  const leftOffset = wall.flip ? thickness - exteriorThickness : exteriorThickness;
  const curve = getBaseLineCurve(wall);
  const { baseElevation, topElevation } = getVerticalExtent(wall, records);
  return {
    curve,
    length: getCurveLength(curve),
    thickness,
    leftOffset,
    rightOffset: leftOffset - thickness,
    centreOffset: leftOffset - thickness / 2,
    layers: layOutLayers(type.layers, exteriorThickness, wall.flip),
    baseElevation,
    topElevation,
    unattachedTopElevation: topElevation,
  };
}

function layOutLayers(
  layers: readonly Layer[],
  exteriorThickness: number,
  isFlipped: boolean,
): WallLayerLayout[] {
  let innerOffset = exteriorThickness;
  return layers.map(layer => {
    const outerOffset = innerOffset;
    innerOffset -= layer.thickness;
    return {
      materialId: layer.materialId,
      thickness: layer.thickness,
      function: layer.function,
      leftOffset: isFlipped ? -innerOffset : outerOffset,
      rightOffset: isFlipped ? -outerOffset : innerOffset,
    };
  });
}
