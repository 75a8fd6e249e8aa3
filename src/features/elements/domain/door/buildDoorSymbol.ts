import type { Door } from '#features/model/domain';
import {
  createPolygon,
  createPolylines,
  DASH_PATTERNS,
  type Primitive,
} from '#shared/domain/display-list';
import { tessellateCurve, type Point2, type Ring } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import type { FillingPart } from '../filling/FillingPart';
import { convertToPlanPoint, getFillingLayout, getSectionRings } from '../filling/getFillingLayout';
import type { FillingLayout } from '../filling/getFillingLayout';
import { getPlanSlideArrow } from '../filling/slidingSashes';
import { buildUncutSymbol, isOpeningCut } from '../hosted/buildUncutSymbol';
import { buildDoorParts } from './buildDoorParts';
import { QUARTER_TURN_BULGE } from './drawLeafSwing';
import { getRaisedDoorRing } from './getRaisedDoorRing';

const SWING_TOLERANCE_MM = 1;

/** A leaf that is open by 90°, in model coordinates. */
interface DoorSwing {
  readonly hinge: Point2;
  /** From the open position to the closed one. */
  readonly arc: readonly Point2[];
  readonly leafRing: Ring;
}

export function buildDoorSymbol(door: Door, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const layout = getFillingLayout(door, model);
  if (!isOpeningCut(layout.placement, cutElevation)) {
    return buildUncutSymbol(layout.placement, context);
  }
  if (layout.shape.style.isCutInPlan) {
    return [];
  }
  if (layout.shape.style.operation) {
    return buildUnhingedSymbol(layout, context);
  }
  // Without the frame, the leaves span the rough opening.
  const hasFrame = view.detailLevel === 'fine';
  const parts = buildDoorParts(hasFrame ? layout.shape : { ...layout.shape, frameWidth: 0 });
  const frameRings = hasFrame ? getSectionRings(layout, parts, ['frame']) : [];
  const stroke = createSymbolStroke(view, 'fine');
  if (view.kind === 'ceilingPlan') {
    const closedLeafRings = getSectionRings(layout, parts, ['leaf', 'glass']);
    return [createPolygon([...frameRings, ...closedLeafRings], { stroke })];
  }

  const swings = getDoorSwings(layout, parts);
  const arcs = createPolylines(
    swings.map(swing => swing.arc),
    stroke,
  );
  if (view.detailLevel === 'coarse') {
    const leafLines = swings.map(({ hinge, arc }) => [hinge, arc[0]]);
    return [arcs, createPolylines(leafLines, createSymbolStroke(view, 'visible'))];
  }
  const rings = [...frameRings, ...swings.map(swing => swing.leafRing)];
  return [arcs, createPolygon(rings, { stroke, fill: { colour: 'paper' } })];
}

/** Draws the closed door, and in a floor plan also where it moves to. */
function buildUnhingedSymbol(layout: FillingLayout, { view }: PlanSymbolContext): Primitive[] {
  const stroke = createSymbolStroke(view, 'fine');
  const isOverhead = layout.shape.style.operation === 'overhead';
  const parts = buildDoorParts(layout.shape).filter(part => !isOverhead || part.outline.minY === 0);
  const section = createPolygon(getSectionRings(layout, parts, ['frame', 'leaf', 'glass']), {
    stroke,
  });
  const movement = isOverhead
    ? createPolygon([getRaisedDoorRing(layout)], {
        stroke: { ...stroke, dashes: DASH_PATTERNS.dashed },
      })
    : createPolylines(getPlanSlideArrow(layout), stroke);
  return view.kind === 'plan' ? [section, movement] : [section];
}

export function getDoorSwings(layout: FillingLayout, parts: readonly FillingPart[]): DoorSwing[] {
  return parts
    .filter(part => part.role === 'leaf' && !layout.shape.style.operation)
    .map((leaf, leafIndex) => getLeafSwing(layout, leaf, leafIndex === 0 ? 1 : -1));
}

/** `latchSign` is the direction along x from the hinge to the latch. */
function getLeafSwing(layout: FillingLayout, leaf: FillingPart, latchSign: 1 | -1): DoorSwing {
  const { outline, minZ, maxZ } = leaf;
  const widthFactor = 1 + layout.taper * maxZ;
  const width = (outline.maxX - outline.minX) * widthFactor;
  const hinge = { x: (latchSign > 0 ? outline.minX : outline.maxX) * widthFactor, y: maxZ };
  const openLatch = { x: hinge.x, y: maxZ + width };
  const closedLatch = { x: hinge.x + latchSign * width, y: maxZ };
  const innerX = hinge.x + latchSign * (maxZ - minZ);
  const arc = { start: openLatch, end: closedLatch, bulge: -latchSign * QUARTER_TURN_BULGE };
  const leafRing = [hinge, openLatch, { x: innerX, y: openLatch.y }, { x: innerX, y: hinge.y }];
  const convertPoint = ({ x, y }: Point2): Point2 => convertToPlanPoint(layout, x, y);
  return {
    hinge: convertPoint(hinge),
    arc: tessellateCurve(arc, SWING_TOLERANCE_MM).map(convertPoint),
    leafRing: leafRing.map(convertPoint),
  };
}
