import { getLevelElevation } from '#features/model/domain';
import type { ExtrusionRoof, FootprintRoof, Id, ModelReader } from '#features/model/domain';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import { findBuildingOutline } from './walls/buildingOutlines';

const DEFAULT_OVERHANG_MM = { metric: 400, imperial: 16 * MM_PER_INCH };

/** Returns a roof at the height of the walls' tops, which has no final id or boundary yet. */
export function createFootprintRoofDraft(model: ModelReader, levelId: Id): FootprintRoof {
  const outline = findBuildingOutline(model, levelId);
  return {
    ...createElementBase(model, 'draft', levelId),
    category: 'roof',
    shape: 'footprint',
    typeId: getDefaultTypeId(model, 'roof'),
    heightOffset: outline ? outline.topElevation - getLevelElevation(model, levelId) : 0,
    boundary: [],
    slopes: [],
    overhangs: [],
    form: 'hip',
    slope: 35,
    overhang: DEFAULT_OVERHANG_MM[getUnitSystem(model.getProject().units)],
  };
}

/** Returns a roof that has no final id, work plane or profile yet. */
export function createExtrusionRoofDraft(model: ModelReader, levelId: Id): ExtrusionRoof {
  return {
    ...createElementBase(model, 'draft', levelId),
    category: 'roof',
    shape: 'extrusion',
    typeId: getDefaultTypeId(model, 'roof'),
    profile: [],
    origin: { x: 0, y: 0 },
    rotation: 0,
    workPlaneId: null,
    start: 0,
    end: 6000,
  };
}
