import { createElementBase } from '#features/elements/domain';
import { getLevelElevation, type HostedElement, type Wall } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import { fitFilling } from './fitFilling';
import { measureElevation, type MeasuredWall } from './measureWall';
import { WallElevation } from './WallElevation';
import { hasConflict, measureDeclaredVoid, type WallVoid } from './wallVoids';

interface WallOpening extends WallVoid {
  /** Its `offsetAlong` is on the wall's measured centre line. */
  readonly element: HostedElement;
  /** The door or window that `element` replaces. */
  readonly filling?: SourceProduct;
}

type Host = Pick<Wall, 'id' | 'levelId' | 'phaseCreatedId' | 'phaseDemolishedId'>;

/**
 * A recess, or an opening with several doors or windows, is a plain one, and they stay meshes inside
 * it. One that overlaps an earlier one is omitted, and `inferVoids` covers the rest of it.
 */
export function listWallOpenings(
  wall: MeasuredWall,
  host: Host,
  context: ImportContext,
): WallOpening[] {
  const { product, shape, centreLine } = wall;
  const { index } = context;
  const wallOutline = measureElevation(centreLine, shape.vertices);
  let elevation: WallElevation | undefined;
  const getElevation = (): WallElevation => (elevation ??= new WallElevation(wall));
  const openings: WallOpening[] = [];
  for (const opening of index.listHosted(product)) {
    const wallVoid = measureDeclaredVoid(opening, wall, wallOutline, getElevation);
    if (!wallVoid || openings.some(other => hasConflict(other, wallVoid))) {
      continue;
    }
    const { outline, recess } = wallVoid;
    const placement = getPlacement(outline, host, context);
    const [filling, ...otherFillings] = recess ? [] : index.listHosted(opening);
    const fields =
      filling && otherFillings.length === 0 && fitFilling(filling, wall, wallVoid, context);
    openings.push(
      fields
        ? {
            ...wallVoid,
            filling,
            element: { ...context.createBase(filling), ...placement, ...fields },
          }
        : {
            ...wallVoid,
            element: {
              ...context.createBase(opening),
              ...placement,
              ...(recess && { recess }),
              ...(wallVoid.shape && { shape: [...wallVoid.shape] }),
              category: 'opening',
            },
          },
    );
  }
  return openings;
}

/** Returns a plain opening for a void that has no opening element in the file. */
export function createInferredOpening(
  { outline, recess }: WallVoid,
  host: Host,
  context: ImportContext,
): HostedElement {
  const { levelId, phaseCreatedId, phaseDemolishedId } = host;
  return {
    ...createElementBase(context.records, context.createId(), levelId),
    ...getPlacement(outline, host, context),
    ...(recess && { recess }),
    category: 'opening',
    phaseCreatedId,
    phaseDemolishedId,
  };
}

function getPlacement(
  { minX, maxX, minY, maxY }: Bounds2,
  { id: hostWallId, levelId }: Host,
  { records }: ImportContext,
): Pick<
  HostedElement,
  'hostWallId' | 'levelId' | 'offsetAlong' | 'sillHeight' | 'width' | 'height'
> {
  return {
    hostWallId,
    levelId,
    offsetAlong: (minX + maxX) / 2,
    sillHeight: minY - getLevelElevation(records, levelId),
    width: maxX - minX,
    height: maxY - minY,
  };
}
