import { getLevelElevation, type HostedElement, type Wall } from '#features/model/domain';
import { getCurvePoint, intersectBounds2 } from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import { fitFilling } from './fitFilling';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { measureElevation, type MeasuredWall } from './measureWall';
import { listPartVertices } from './sourceShape';

interface WallOpening {
  /** Its `offsetAlong` is on the wall's measured centre line. */
  readonly element: HostedElement;
  readonly centre: Point2;
  /** The door or window that `element` replaces. */
  readonly filling?: SourceProduct;
}

/** An opening with several doors or windows becomes a plain one, and they stay meshes inside it. */
export function listWallOpenings(
  wall: MeasuredWall,
  { id: hostWallId, levelId }: Pick<Wall, 'id' | 'levelId'>,
  context: ImportContext,
): WallOpening[] {
  const { product, shape, centreLine } = wall;
  const wallOutline = measureElevation(centreLine, shape.vertices);
  return context.index.listHosted(product).flatMap((opening): WallOpening | [] => {
    const vertices = opening.parts.flatMap(listPartVertices);
    const outline = intersectBounds2(wallOutline, measureElevation(centreLine, vertices));
    if (
      !outline ||
      Math.min(outline.maxX - outline.minX, outline.maxY - outline.minY) < SHAPE_TOLERANCE_MM
    ) {
      return [];
    }
    const offsetAlong = (outline.minX + outline.maxX) / 2;
    const centre = getCurvePoint(centreLine, offsetAlong);
    const placement = {
      hostWallId,
      levelId,
      offsetAlong,
      sillHeight: outline.minY - getLevelElevation(context.records, levelId),
      width: outline.maxX - outline.minX,
      height: outline.maxY - outline.minY,
    };
    const [filling, ...otherFillings] = context.index.listHosted(opening);
    const fields =
      filling && otherFillings.length === 0 && fitFilling(filling, wall, outline, context);
    if (!fields) {
      return {
        centre,
        element: { ...context.createBase(opening), ...placement, category: 'opening' },
      };
    }
    const base = context.createBase(filling, { openingGuid: opening.globalId });
    return { centre, filling, element: { ...base, ...placement, ...fields } };
  });
}
