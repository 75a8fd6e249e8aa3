import { getLayeredType, getLevelElevation, getTotalThickness } from '#features/model/domain';
import type { Ceiling, Floor, ModelReader, RecordReader } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  extrudeRegion,
  getTotalArea,
  intersectRegions,
  subtractRegions,
  tessellateLoop,
  type Bounds3,
  type Point2,
  type Region,
} from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getSketchArea, getSketchRegions } from '../sketch/sketchGeometry';
import { listWalkwayOpenings } from '../walkway/walkwayOpenings';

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

export function getSlabBounds(slab: Slab, records: RecordReader): Bounds3 {
  const { minZ, maxZ } = getSlabExtent(slab, records);
  return extrudeBounds(calculateBounds2(slab.boundary.flatMap(tessellateLoop)), minZ, maxZ);
}

/** Returns the sketch without the openings of stairs and ramps. */
export function getSlabRegions(slab: Slab, model: ModelReader): Region[] {
  const regions = getSketchRegions(slab.boundary);
  const openings = listWalkwayOpenings(model, getSlabBounds(slab, model));
  return openings.length > 0 ? subtractRegions(regions, openings) : regions;
}

export function getSlabArea(slab: Slab, model: ModelReader): number {
  const openings = listWalkwayOpenings(model, getSlabBounds(slab, model));
  return (
    getSketchArea(slab.boundary) -
    getTotalArea(intersectRegions(getSketchRegions(slab.boundary), openings))
  );
}

export function buildSlabSolids(slab: Slab, model: ModelReader): ElementSolid[] {
  const regions = getSlabRegions(slab, model);
  // A chord of an arc has an end that the tessellation added.
  const vertexKeys = new Set(slab.boundary.flat().map(getPointKey));
  const isCurvedEdge = (start: Point2, end: Point2): boolean =>
    !vertexKeys.has(getPointKey(start)) || !vertexKeys.has(getPointKey(end));

  let topElevation = getSlabExtent(slab, model).maxZ;
  return getLayeredType(model, slab.typeId).layers.flatMap(layer => {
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
