import type { Reference, Walkway } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getPathCurves,
  isReflection,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetPath,
  transformPath,
  type Bounds3,
} from '#shared/domain/geometry';
import { validateLength } from '../circulation/circulationErrors';
import type { ElementDefinition } from '../ElementDefinition';
import { getBoundsIfValid } from '../roof/getBoundsIfValid';
import { getVerticalExtent, raiseBase, raiseTop } from '../verticalExtent';
import { getCrossLine } from './curveRanges';
import { getWalkwayHandles } from './editing/getWalkwayHandles';
import { getWalkwayLayout } from './getWalkwayLayout';
import { OPPOSITE_LINES } from './locationLines';
import { buildWalkwayMask, buildWalkwaySymbol } from './symbol/buildWalkwaySymbol';
import type { WalkwayLayout } from './WalkwayLayout';
import { getFootprint, listCentreCurves, listPartRegions } from './walkwayOutline';

/** Returns what the definitions of stairs and ramps have in common. */
export function createWalkwayBehaviour<Target extends Walkway>(): Omit<
  ElementDefinition<Target>,
  'labelKey' | 'parameters'
> {
  return {
    validate: (walkway, records) => {
      getWalkwayLayout(walkway, records);
      if (walkway.headroom !== undefined) {
        validateLength('headroom', walkway.headroom);
      }
    },
    getBounds: (walkway, records) =>
      getBoundsIfValid(() => getLayoutBounds(getWalkwayLayout(walkway, records))),
    getReferences: (walkway, model) => listReferences(getWalkwayLayout(walkway, model)),
    getPlanRegions: (walkway, model) => getFootprint(getWalkwayLayout(walkway, model)),
    buildPlanSymbol: buildWalkwaySymbol,
    buildPlanSolids: buildWalkwayMask,
    getHandles: getWalkwayHandles,
    getPinnedPoints: (walkway, records) => [
      ...walkway.path.map(({ x, y }) => ({
        x,
        y,
        z: getVerticalExtent(walkway, records).baseElevation,
      })),
      ...getPathCurves(walkway.path).map(getCurveMidpoint),
    ],
    transform: (draft, { plan, offsetZ }) => {
      draft.path = transformPath(plan, draft.path);
      raiseBase(draft, offsetZ);
      raiseTop(draft, offsetZ);
      if (isReflection(plan)) {
        draft.locationLine = OPPOSITE_LINES[draft.locationLine];
      }
    },
  };
}

/** The margin holds the nosings, and the end of a flight that continues under a floor. */
function getLayoutBounds(layout: WalkwayLayout): Bounds3 {
  const bounds = calculateBounds2(listPartRegions(layout).flat(2));
  return extrudeBounds(
    expandBounds2(bounds, layout.width / 2),
    layout.baseElevation,
    layout.topElevation,
  );
}

function listReferences(layout: WalkwayLayout): Reference[] {
  const { flights, width } = layout;
  const centreCurves = listCentreCurves(layout);
  const lines = [
    ['centre', 'centreLine', centreCurves],
    ['left', 'edge', offsetPath(centreCurves, width / 2)],
    ['right', 'edge', offsetPath(centreCurves, -width / 2)],
    [
      'start',
      'end',
      flights.map(flight => getCrossLine(flight.curve, flight.startDistance, width)),
    ],
    ['end', 'end', flights.map(flight => getCrossLine(flight.curve, flight.endDistance, width))],
  ] as const;
  return lines
    .flatMap(([name, kind, curves]) =>
      curves.map((curve, index) => ({ feature: `${name}:${index}`, kind, curve })),
    )
    .filter(({ curve }) => !isSamePoint2(curve.start, curve.end, JOIN_TOLERANCE_MM));
}
