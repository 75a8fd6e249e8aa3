import { getFamilyType, type Walkway } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  createPolylines,
  DASH_PATTERNS,
  TEXT_SIZES,
  type Primitive,
} from '#shared/domain/display-list';
import {
  extrudeRegion,
  getCurvePoint,
  getCurveTangent,
  weldRegions,
  type Point2,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { createSymbolStroke } from '../../createSymbolStroke';
import type { ElementSolid, PlanSymbolContext } from '../../ElementDefinition';
import { getRangeLength } from '../curveRanges';
import { getWalkwayLayout } from '../getWalkwayLayout';
import type { WalkwayLayout } from '../WalkwayLayout';
import { listArrowLines } from './listArrowLines';
import { splitAtCut, type PlanPart } from './splitAtCut';
import { isNearCut, removeCoveredLines } from './symbolVisibility';

const MASK_THICKNESS_MM = 2;

/** Draws the part that the view looks at with solid lines, and the part behind its cut dashed. */
export function buildWalkwaySymbol(walkway: Walkway, context: PlanSymbolContext): Primitive[] {
  const layout = getWalkwayLayout(walkway, context.model);
  const parts = findViewParts(layout, context);
  if (!parts) {
    return [];
  }
  const solidLines = removeCoveredLines(
    [...parts.visible.flatMap(part => part.lines), ...listArrowLines(layout)],
    walkway,
    context,
  );
  if (solidLines.length === 0) {
    return [];
  }
  return [
    createPolylines(solidLines, createSymbolStroke(context.view, 'fine')),
    ...parts.behindCut.map(({ lines }) =>
      createPolylines(lines, createSymbolStroke(context.view, 'fine', DASH_PATTERNS.dashed)),
    ),
    ...(walkway.category === 'ramp' ? drawSlopeLabel(layout, context) : []),
  ];
}

/** Returns a thin plate under the solid lines of the symbol, which outlines it and hides what is beyond. */
export function buildWalkwayMask(
  walkway: Walkway,
  context: PlanSymbolContext,
): ElementSolid[] | undefined {
  const { model, view, cutElevation } = context;
  const layout = getWalkwayLayout(walkway, model);
  const parts = findViewParts(layout, context);
  const [{ materialId }] = getFamilyType(model, walkway.typeId).materials;
  const minZ =
    view.kind === 'plan'
      ? Math.min(cutElevation, layout.topElevation) - 2 * MASK_THICKNESS_MM
      : cutElevation + MASK_THICKNESS_MM;
  return (
    parts &&
    weldRegions(parts.visible.map(part => part.region)).map(region => ({
      solid: extrudeRegion(region, { minZ, maxZ: minZ + MASK_THICKNESS_MM }),
      materialId,
    }))
  );
}

/** Returns the edges, risers and arrow of the whole stair or ramp. */
export function listWalkwayLines(layout: WalkwayLayout): (readonly Point2[])[] {
  return [
    ...splitAtCut(layout, Infinity).lower.flatMap(part => part.lines),
    ...listArrowLines(layout),
  ];
}

/** Returns undefined if the view shows the solids instead of a symbol. */
function findViewParts(
  layout: WalkwayLayout,
  { view, cutElevation }: PlanSymbolContext,
): { visible: PlanPart[]; behindCut: PlanPart[] } | undefined {
  const { lower, upper } = splitAtCut(layout, cutElevation);
  if (view.kind === 'plan') {
    return isNearCut(layout.topElevation, cutElevation)
      ? { visible: lower, behindCut: upper }
      : undefined;
  }
  return lower.length > 0 && upper.length > 0 ? { visible: upper, behindCut: lower } : undefined;
}

function drawSlopeLabel(
  { flights, width, gradient }: WalkwayLayout,
  { view, text }: PlanSymbolContext,
): Primitive[] {
  const flight = getMaximumBy(flights, getRangeLength);
  const distance = (flight.startDistance + flight.endDistance) / 2;
  const { x, y } = getCurveTangent(flight.curve, distance);
  return layOutText({
    text: text.formatPercentage(100 * gradient),
    position: getCurvePoint(flight.curve, distance, width / 5),
    rotation: x === 0 ? Math.PI / 2 : Math.atan(y / x),
    size: TEXT_SIZES.normal,
    scale: view.scale,
    alignment: 'centre',
    verticalAlignment: 'middle',
  });
}
