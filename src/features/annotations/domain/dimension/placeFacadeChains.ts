import { findEnclosure, getBaseLineCurve } from '#features/elements/domain';
import type { AnnotationOf, CurtainWall, Wall } from '#features/model/domain';
import {
  addScaled2,
  dot2,
  findArc,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  projectOntoCurve,
  scale2,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { convertWallReferences } from '../references/wallLines';
import { CHAIN_SPACING } from './layOutChain';
import { listFacadeChains } from './listFacadeChains';

/** From the facade to the first chain, in paper mm. It leaves room for the tags of windows. */
const FIRST_CHAIN_OFFSET = 13;

/** How far from a wall's base line its two sides are tested for a room. */
const ROOM_PROBE_OFFSET_MM = 700;
/** Along the wall. A single probe may fall into a partition. */
const ROOM_PROBE_RATIOS = [0.5, 0.3];

/**
 * Returns copies of `draft` that dimension the facade of which `wall` is a part. The first passes
 * through `position`, or else lies outside the building. A curved wall has no facade.
 */
export function placeFacadeChains(
  context: AnnotationContext,
  draft: AnnotationOf<'dimension'>,
  wall: Wall | CurtainWall,
  position?: Point2,
): AnnotationOf<'dimension'>[] {
  const { model, view } = context;
  const curve = getBaseLineCurve(wall);
  if (findArc(curve)) {
    return [];
  }
  const middle = getCurveMidpoint(curve);
  const isOnLeft = position
    ? projectOntoCurve(curve, position).leftOffset > 0
    : isExteriorOnLeft(context, wall);
  const outwards = scale2(getLeftNormal(getCurveTangent(curve, 0)), isOnLeft ? 1 : -1);
  const getDepth = (point: Point2): number => dot2(subtract2(point, middle), outwards);
  const chains = listFacadeChains(context, wall, outwards);
  const corners = chains
    .flat()
    .flatMap(line => (line.kind === 'datum' ? [] : [line.curve.start, line.curve.end]));
  const firstDepth = position
    ? getDepth(position)
    : Math.max(...corners.map(getDepth)) + FIRST_CHAIN_OFFSET * view.scale;
  return chains.map((references, index) => ({
    ...draft,
    refs: convertWallReferences(references, draft.wallLine, model),
    geometry: [addScaled2(middle, outwards, firstDepth + index * CHAIN_SPACING * view.scale)],
  }));
}

/** The exterior is the side without a room. Otherwise it is the side of the wall's first layer. */
function isExteriorOnLeft({ model }: AnnotationContext, wall: Wall | CurtainWall): boolean {
  const curve = getBaseLineCurve(wall);
  const length = getCurveLength(curve);
  const [isLeftEnclosed, isRightEnclosed] = [ROOM_PROBE_OFFSET_MM, -ROOM_PROBE_OFFSET_MM].map(
    offset =>
      ROOM_PROBE_RATIOS.some(ratio =>
        findEnclosure(model, wall.levelId, getCurvePoint(curve, ratio * length, offset)),
      ),
  );
  return isLeftEnclosed === isRightEnclosed ? !wall.flip : isRightEnclosed;
}
