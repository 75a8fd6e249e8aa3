import type { Beam, Grid, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  cross2,
  expandBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getDirection2,
  getDistance2,
  JOIN_TOLERANCE_MM,
  type Bounds3,
  type Curve,
} from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { getVerticalExtent } from '../../verticalExtent';
import { isPointOnLine } from '../isPointOnLine';

/** A beam that turns further than this sine from a span crosses it. */
const MAXIMUM_PARALLEL_SINE = 0.01;

/** Returns the lines between neighbouring columns on `grids` that have no beam at the top of `beam`. */
export function listFreeSpans(model: ModelReader, beam: Beam, grids: readonly Grid[]): Curve[] {
  const elevation = getVerticalExtent(beam, model).topElevation - 2 * JOIN_TOLERANCE_MM;
  return grids.flatMap(grid => {
    const area = expandBounds2(calculateBounds2([grid.start, grid.end]), JOIN_TOLERANCE_MM);
    const bounds = extrudeBounds(area, elevation, elevation);
    const beamLines = model.searchElements(bounds, ['beam']).map(getBaseLineCurve);
    return listSpans(model, grid, bounds).filter(
      span => !beamLines.some(line => isCoveringSpan(line, span)),
    );
  });
}

function listSpans(model: ModelReader, grid: Grid, bounds: Bounds3): Curve[] {
  const points = model
    .searchElements(bounds, ['column'])
    .map(column => column.point)
    .filter(point => isPointOnLine(point, grid))
    .sort((a, b) => getDistance2(grid.start, a) - getDistance2(grid.start, b));
  return points.slice(1).map((end, index) => ({ start: points[index], end }));
}

function isCoveringSpan(line: Curve, span: Curve): boolean {
  const sine = cross2(getDirection2(line.start, line.end), getDirection2(span.start, span.end));
  return Math.abs(sine) < MAXIMUM_PARALLEL_SINE && isPointOnLine(getCurveMidpoint(span), line);
}
