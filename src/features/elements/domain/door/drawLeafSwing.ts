import type { LeafSwing } from '#features/model/domain';
import { createPolyline, type Primitive } from '#shared/domain/display-list';
import { cross2, subtract2, tessellateCurve } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';

export const QUARTER_TURN_BULGE = Math.tan(Math.PI / 8);

/** Draws a leaf that is open by 90° as a line, with the arc of its latch. */
export function drawLeafSwing(
  { hinge, closedLatch, openLatch }: LeafSwing,
  view: PlanSymbolContext['view'],
): Primitive[] {
  const turnSign = Math.sign(cross2(subtract2(closedLatch, hinge), subtract2(openLatch, hinge)));
  const arc = { start: closedLatch, end: openLatch, bulge: turnSign * QUARTER_TURN_BULGE };
  return [
    createPolyline(tessellateCurve(arc), createSymbolStroke(view, 'fine')),
    createPolyline([hinge, openLatch], createSymbolStroke(view, 'visible')),
  ];
}
