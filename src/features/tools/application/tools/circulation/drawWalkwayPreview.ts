import {
  countRemainingRisers,
  getWalkwayLayout,
  listPartRegions,
  listWalkwayLines,
  type WalkwayLayout,
} from '#features/elements/domain';
import type { Walkway } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import {
  createPolygon,
  createPolylines,
  getTextCorners,
  type ColourRole,
  type Primitive,
} from '#shared/domain/display-list';
import { RuleError } from '#shared/domain/errors';
import {
  calculateBounds2,
  expandBounds2,
  getBoundsCorners,
  getCurveLength,
  getPathCurves,
  tessellatePath,
  clamp,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { translateError } from '#shared/i18n';
import { DIMENSION_OFFSET, drawCurves, drawRegions } from '../../../domain';
import type { ToolHost } from '../../ToolHost';

/** In screen points. */
const CAPTION_SIZE = 14;
const CAPTION_PADDING = 6;
const CAPTION_OFFSET = 32;

/** Draws all the treads, tints those that the path reaches, and states the risers or the slope. */
export function drawWalkwayPreview(host: ToolHost, walkway: Walkway): Primitive[] {
  const { text, format } = host.getEnvironment();
  try {
    const layout = getWalkwayLayout(walkway, host.editor.model);
    const drawnFlights = layout.flights.map(flight => ({
      ...flight,
      endDistance: clamp(getCurveLength(flight.curve), flight.startDistance, flight.endDistance),
    }));
    return [
      ...drawRegions(listPartRegions({ ...layout, flights: drawnFlights })),
      createPolylines(listWalkwayLines(layout), { colour: 'accent', width: 1, opacity: 0.6 }),
      ...drawCaption(host, walkway, describeProgress(host, walkway, layout), 'accent'),
    ];
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
    return [
      ...drawCurves(getPathCurves(walkway.path), 'error'),
      ...drawCaption(host, walkway, translateError(error, text.translate, format), 'error'),
    ];
  }
}

function describeProgress(
  host: ToolHost,
  walkway: Walkway,
  { flights, gradient }: WalkwayLayout,
): string {
  const { text } = host.getEnvironment();
  if (walkway.category === 'ramp') {
    return text.translate('stairs:preview.slope', { slope: text.formatPercentage(100 * gradient) });
  }
  return text.translate('stairs:preview.risers', {
    remaining: countRemainingRisers(walkway, host.editor.model),
    total: sumBy(flights, flight => flight.riserCount),
  });
}

/** The caption lies above the path, where the hand does not cover it. */
function drawCaption(
  host: ToolHost,
  { path, width }: Walkway,
  text: string,
  colour: ColourRole,
): Primitive[] {
  const { mmPerPoint } = host.getEnvironment();
  const { minX, maxX, maxY } = calculateBounds2(tessellatePath(getPathCurves(path)));
  const position = {
    x: (minX + maxX) / 2,
    y: maxY + Math.max(width, DIMENSION_OFFSET * mmPerPoint) + CAPTION_OFFSET * mmPerPoint,
  };
  const runs = layOutText({
    text,
    position,
    colour,
    size: CAPTION_SIZE,
    scale: mmPerPoint,
    alignment: 'centre',
    weight: 'semiBold',
  });
  const bounds = calculateBounds2(runs.flatMap(run => getTextCorners(run, mmPerPoint)));
  const background = getBoundsCorners(expandBounds2(bounds, CAPTION_PADDING * mmPerPoint));
  return [createPolygon([background], { fill: { colour: 'paper' } }), ...runs];
}
