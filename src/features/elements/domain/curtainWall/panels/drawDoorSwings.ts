import type { CurtainWall } from '#features/model/domain';
import { createPolyline, type Primitive } from '#shared/domain/display-list';
import { getCurvePoint, tessellateCurve } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import { QUARTER_TURN_BULGE } from '../../door/buildDoorSymbol';
import type { PlanSymbolContext } from '../../ElementDefinition';
import { getCurtainLayout } from '../getCurtainLayout';
import { listDoorLeaves } from './panelParts';

/** Draws the door panels that the view cuts: open in a plan, and closed in a ceiling plan. */
export function drawDoorSwings(
  wall: CurtainWall,
  { model, view, cutElevation }: PlanSymbolContext,
): Primitive[] {
  const sideSign = wall.flip ? -1 : 1;
  const stroke = createSymbolStroke(view, 'fine');
  return getCurtainLayout(model, wall.id)
    .cells.filter(
      ({ kind, opening }) =>
        kind === 'doorPanel' && opening.minY < cutElevation && cutElevation < opening.maxY,
    )
    .flatMap(({ chord, opening }) =>
      listDoorLeaves(opening).flatMap(({ minX, maxX }, leafIndex) => {
        const [hingeX, latchX] = leafIndex === 0 ? [minX, maxX] : [maxX, minX];
        if (view.kind === 'ceilingPlan') {
          return createPolyline(
            [minX, maxX].map(x => getCurvePoint(chord, x)),
            stroke,
          );
        }
        const openLatch = getCurvePoint(chord, hingeX, sideSign * (maxX - minX));
        const bulge = sideSign * Math.sign(latchX - hingeX) * QUARTER_TURN_BULGE;
        return [
          createPolyline(
            tessellateCurve({ start: getCurvePoint(chord, latchX), end: openLatch, bulge }),
            stroke,
          ),
          createPolyline(
            [getCurvePoint(chord, hingeX), openLatch],
            createSymbolStroke(view, 'visible'),
          ),
        ];
      }),
    );
}
