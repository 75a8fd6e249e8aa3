import { getElement, layerFunctionSchema } from '#features/model/domain';
import type { Id, ModelReader, RecordReader, Wall } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Bounds2, Bounds3 } from '#shared/domain/geometry';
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
  /** A layer between two higher ones, such as a cavity, yields only to what passes one of them. */
  readonly shieldedPriorities: readonly number[];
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
  const priorities = layout.layers.map(layer => -LAYER_FUNCTIONS.indexOf(layer.function));
  return {
    wall,
    typeName: records.getRecord('elementTypes', wall.typeId).name,
    layout,
    path,
    bounds: calculateWallBounds(layout, path),
    priorities,
    shieldedPriorities: priorities.map((_priority, index) =>
      Math.min(Math.max(...priorities.slice(0, index + 1)), Math.max(...priorities.slice(index))),
    ),
  };
}

function buildWallShape(model: ModelReader, wallId: Id): WallShape {
  return createWallShape(getElement(model, 'wall', wallId), model);
}

/** Cached, so the shapes of one wall are identical objects. */
export function getWallShape(model: ModelReader, wallId: Id): WallShape {
  return model.derive(buildWallShape, wallId);
}

/** Excludes what only touches the top or base, so that an edit does not rebuild other storeys. */
export function getSearchBounds({ bounds }: WallShape, area: Bounds2): Bounds3 {
  return extrudeBounds(area, bounds.minZ + POINT_TOLERANCE_MM, bounds.maxZ - POINT_TOLERANCE_MM);
}

/** Returns the other walls in `area` that share some height with `shape`. */
export function listJoinableWalls(
  model: ModelReader,
  shape: WallShape,
  area: Bounds2,
): WallShape[] {
  return model
    .searchElements(getSearchBounds(shape, area), ['wall'])
    .filter(other => other.id !== shape.wall.id)
    .map(other => getWallShape(model, other.id));
}
