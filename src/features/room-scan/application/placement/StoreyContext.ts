import { getWallLayout } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader, RecordReader, Transaction } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { expandBounds2, extrudeBounds, roundLength, type Bounds2 } from '#shared/domain/geometry';
import type { ModelWall, ScanPlan } from '../../domain';

const SEARCH_MARGIN_MM = 1000;
/** Walls of the storeys below and above do not reach into this range above a level. */
const SEARCH_HEIGHTS_MM = [300, 2000];

/** What each step of placing one storey of a scan works with. */
export interface StoreyContext {
  readonly transaction: Transaction;
  /** The included items, in model coordinates. */
  readonly plan: ScanPlan;
  readonly levelId: Id;
  readonly wallTypeId: Id;
  /** The built-in families, for furniture that the project lacks. */
  readonly library: RecordReader;
  readonly text: TextContext;
}

/** Returns the walls that stand on a level in or near `bounds`. */
export function listModelWalls(model: ModelReader, levelId: Id, bounds: Bounds2): ModelWall[] {
  const [minZ, maxZ] = SEARCH_HEIGHTS_MM.map(height => getLevelElevation(model, levelId) + height);
  return model
    .searchElements(extrudeBounds(expandBounds2(bounds, SEARCH_MARGIN_MM), minZ, maxZ), ['wall'])
    .map(wall => {
      const layout = getWallLayout(wall, model);
      const isUnedited = wall.locationLine === 'finishInt' && !wall.flip && !wall.pinned;
      const isThicknessAssumed =
        isUnedited && wall.assumedThickness === roundLength(layout.thickness);
      return { ...layout, id: wall.id, isThicknessAssumed };
    });
}
