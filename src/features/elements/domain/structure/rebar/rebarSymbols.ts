import type { Rebar } from '#features/model/domain';
import {
  createCircle,
  createPolyline,
  createPolylines,
  getLineWidth,
} from '#shared/domain/display-list';
import type { Primitive } from '#shared/domain/display-list';
import {
  calculateBounds3,
  convertToLocalPoint,
  getCurveMidpoint,
  getLoopCurves,
  interpolate2,
  JOIN_TOLERANCE_MM,
  normalize3,
  POINT_TOLERANCE_MM,
  subtract3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Point3 } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import type { CutSymbolContext, PlanSymbolContext } from '../../ElementDefinition';
import type { ConcreteBody } from './ConcreteBody';
import { getBarPolyline, getRebarLayout } from './getRebarLayout';

/** In paper mm. At 1:100 a true-size dot would be thinner than a line. */
const MINIMUM_DOT_DIAMETER = 0.45;

/** The sine of 15°. A bar at a flatter angle to the cut is drawn as a line. */
const MAXIMUM_PARALLEL_SINE = 0.26;

/** A centre line in view coordinates, where the cut is at z = 0. */
type ViewBar = readonly Point3[];

/** Draws straight bars that cross the cut as dots, and stirrups and the nearest other bars as lines. */
export function buildRebarCutSymbol(
  rebar: Rebar,
  { model, view, frame }: CutSymbolContext,
): Primitive[] {
  const { rows, body, diameter } = getRebarLayout(model, rebar.id);
  if (!body || !isBodyCut(body, frame)) {
    return [];
  }
  const isLine = (bar: ViewBar): boolean => rebar.shape === 'stirrup' || isParallelToCut(bar);
  const bars = rows
    .flat()
    .map(bar => getBarPolyline(bar).map(point => convertToLocalPoint(frame, point)));
  const parallelBars = bars.filter(isLine);
  const nearestDistance = Math.min(...parallelBars.map(getCutDistance));
  const lines = parallelBars.filter(
    bar => getCutDistance(bar) <= nearestDistance + JOIN_TOLERANCE_MM,
  );
  const radius = Math.max(diameter, MINIMUM_DOT_DIAMETER * view.scale) / 2;
  const dots = bars.filter(bar => !isLine(bar)).flatMap(listCrossings);
  const stroke = {
    colour: 'ink',
    width: Math.max(diameter / view.scale, getLineWidth('fine', view.scale)),
  } as const;
  return [
    ...(lines.length > 0 ? [createPolylines(lines, stroke)] : []),
    ...dots.map(centre => createCircle(centre, radius, { fill: { colour: 'ink' } })),
  ];
}

/** Where the plan does not cut the host, one bar stands for each row, as in structural drawings. */
export function buildRebarPlanSymbol(
  rebar: Rebar,
  { model, view, cutElevation }: PlanSymbolContext,
): Primitive[] {
  const { rows, refusal } = getRebarLayout(model, rebar.id);
  if (refusal) {
    // The plan then shows a failure marker, by which a set without bars can still be selected.
    throw refusal;
  }
  const frame = { ...WORLD_FRAME, origin: { x: 0, y: 0, z: cutElevation } };
  const cutSymbol = buildRebarCutSymbol(rebar, { model, view, frame });
  if (cutSymbol.length > 0 || view.kind !== 'plan' || view.levelId !== rebar.levelId) {
    return cutSymbol;
  }
  return rows.map(row =>
    createPolyline(getBarPolyline(row[Math.floor(row.length / 3)]), {
      ...createSymbolStroke(view, 'visible'),
      colour: 'muted',
    }),
  );
}

function isBodyCut({ regions, thickness, convertToModel }: ConcreteBody, frame: Frame3): boolean {
  return regions.some(([ring]) => {
    // The midpoints of the edges reach the bow of a curved host.
    const depths = getLoopCurves(ring)
      .flatMap(edge => [edge.start, getCurveMidpoint(edge)])
      .flatMap(({ x, y }) =>
        [0, thickness].map(z => convertToLocalPoint(frame, convertToModel({ x, y, z })).z),
      );
    return Math.min(...depths) < 0 && Math.max(...depths) > POINT_TOLERANCE_MM;
  });
}

function isParallelToCut(bar: ViewBar): boolean {
  return bar
    .slice(1)
    .every(
      (end, index) => Math.abs(normalize3(subtract3(end, bar[index])).z) < MAXIMUM_PARALLEL_SINE,
    );
}

function getCutDistance(bar: ViewBar): number {
  const { minZ, maxZ } = calculateBounds3(bar);
  return Math.max(0, minZ, -maxZ);
}

function listCrossings(bar: ViewBar): Point2[] {
  return bar.slice(1).flatMap((end, index) => {
    const start = bar[index];
    return start.z > 0 === end.z > 0 ? [] : interpolate2(start, end, start.z / (start.z - end.z));
  });
}
