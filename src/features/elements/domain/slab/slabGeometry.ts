import { getLayeredType, getLevelElevation, getTotalThickness } from '#features/model/domain';
import type { Ceiling, Floor, RecordReader } from '#features/model/domain';
import { extrudeRegion, type Point2 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getSketchRegions } from '../sketch/sketchGeometry';

export type Slab = Floor | Ceiling;

/** Returns the elevation of the top of a floor, or of the underside of a ceiling. */
export function getSlabElevation(slab: Slab, records: RecordReader): number {
  return getLevelElevation(records, slab.levelId) + slab.heightOffset;
}

export function getSlabThickness(slab: Slab, records: RecordReader): number {
  return getTotalThickness(getLayeredType(records, slab.typeId));
}

export function getSlabExtent(slab: Slab, records: RecordReader): { minZ: number; maxZ: number } {
  const thickness = getSlabThickness(slab, records);
  const minZ = getSlabElevation(slab, records) - (slab.category === 'floor' ? thickness : 0);
  return { minZ, maxZ: minZ + thickness };
}

export function buildSlabSolids(slab: Slab, records: RecordReader): ElementSolid[] {
  const regions = getSketchRegions(slab.boundary);
  // A chord of an arc has an end that the tessellation added.
  const vertexKeys = new Set(slab.boundary.flat().map(getPointKey));
  const isCurvedEdge = (start: Point2, end: Point2): boolean =>
    !vertexKeys.has(getPointKey(start)) || !vertexKeys.has(getPointKey(end));

  let topElevation = getSlabExtent(slab, records).maxZ;
  return getLayeredType(records, slab.typeId).layers.flatMap(layer => {
    const { materialId, thickness } = layer;
    const extrusion = { minZ: topElevation - thickness, maxZ: topElevation, isCurvedEdge };
    topElevation -= thickness;
    return regions.map(region => ({
      solid: extrudeRegion(region, extrusion),
      materialId,
      layer: { thickness, function: layer.function },
    }));
  });
}

function getPointKey({ x, y }: Point2): string {
  return `${x},${y}`;
}
