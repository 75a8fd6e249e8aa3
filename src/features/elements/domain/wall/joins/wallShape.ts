import { getElement, layerFunctionSchema } from '#features/model/domain';
import type { Id, ModelReader, RecordReader, Wall } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, type Bounds3 } from '#shared/domain/geometry';
import { hasSpanOverlap } from '../cells';
import { getWallLayout, type WallLayout } from '../getWallLayout';
import { FacetedCurve } from './FacetedCurve';

/** What joins need to know about one wall. It does not depend on any other wall. */
export interface WallShape {
  readonly wall: Wall;
  readonly typeName: string;
  readonly layout: WallLayout;
  readonly path: FacetedCurve;
  readonly bounds: Bounds3;
  /** The join priority of each layer; structure has the highest. */
  readonly priorities: readonly number[];
}

const LAYER_FUNCTIONS = layerFunctionSchema.options;

export function calculateWallBounds(
  layout: WallLayout,
  path = new FacetedCurve(layout.curve, layout),
): Bounds3 {
  const corners = path.listFacets(layout, path.listStations(0, layout.length)).flat();
  return extrudeBounds(calculateBounds2(corners), layout.baseElevation, layout.topElevation);
}

export function createWallShape(wall: Wall, records: RecordReader): WallShape {
  const layout = getWallLayout(wall, records);
  const path = new FacetedCurve(layout.curve, layout);
  return {
    wall,
    typeName: records.getRecord('elementTypes', wall.typeId).name,
    layout,
    path,
    bounds: calculateWallBounds(layout, path),
    priorities: layout.layers.map(layer => -LAYER_FUNCTIONS.indexOf(layer.function)),
  };
}

function buildWallShape(model: ModelReader, wallId: Id): WallShape {
  return createWallShape(getElement(model, 'wall', wallId), model);
}

/** Cached, so the shapes of one wall are identical objects. */
export function getWallShape(model: ModelReader, wallId: Id): WallShape {
  return model.derive(buildWallShape, wallId);
}

/** Walls do not cut each other if a design option or a demolition removes only one of them. */
export function canWallsJoin(a: Wall, b: Wall): boolean {
  return a.designOptionId === b.designOptionId && a.phaseDemolishedId === b.phaseDemolishedId;
}

/** Returns the other walls in `searchBounds`, except those that only touch its top or bottom. */
export function listJoinableWalls(
  model: ModelReader,
  wall: Wall,
  searchBounds: Bounds3,
): WallShape[] {
  return model
    .searchElements(searchBounds, ['wall'])
    .filter(other => other.id !== wall.id && canWallsJoin(wall, other))
    .map(other => getWallShape(model, other.id))
    .filter(other => hasSpanOverlap(other.bounds, searchBounds));
}
