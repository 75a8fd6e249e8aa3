import type { CurtainWall } from '#features/model/domain';
import { createPolyline, type Primitive } from '#shared/domain/display-list';
import { getCurvePoint } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import { drawLeafSwing } from '../../door/drawLeafSwing';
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
        const swing = {
          hinge: getCurvePoint(chord, hingeX),
          closedLatch: getCurvePoint(chord, latchX),
          openLatch: getCurvePoint(chord, hingeX, sideSign * (maxX - minX)),
        };
        return drawLeafSwing(swing, view);
      }),
    );
}
