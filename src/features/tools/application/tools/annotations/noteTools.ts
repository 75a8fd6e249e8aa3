import { listSpotReferences } from '#features/annotations/domain';
import { isPlanView } from '#features/views/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  expandBounds2,
  getClosestCurvePoint,
  getDistance2,
  JOIN_TOLERANCE_MM,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import { findClosestPoint, getToleranceMm } from '../../../domain';
import type { Transition } from '../../machines/stage/Stage';
import { pickAtContact } from '../../select/picking';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { createAnnotationTransition, getHostContext } from './createAnnotationTransition';
import { createContactTool } from './createContactTool';
import { drawAnnotationPreview } from './drawAnnotationPreview';

export const TEXT_TOOL = createContactTool(
  'text',
  'annotations:prompts.text',
  createTextTransition,
);

export const SPOT_ELEVATION_TOOL = createContactTool(
  'spotElevation',
  'annotations:prompts.spotElevation',
  createSpotTransition,
);

/** A drag draws a leader, and the text extends away from its tip. */
function createTextTransition(
  host: ToolHost,
  { downPoint, point, isDrag }: ToolPointer,
): Transition {
  const options = host.getAnnotationDraft('text');
  const draft = {
    ...options,
    geometry: isDrag ? [point, downPoint] : [point],
    alignment:
      isDrag && point.x < downPoint.x && options.alignment === 'left' ? 'right' : options.alignment,
  } satisfies typeof options;
  const text = host.getEnvironment().text.translate('annotations:parameters.text');
  return {
    getPreview: () => ({ overlay: drawAnnotationPreview(host, [{ ...draft, text }]) }),
    commit: () => {
      host.sendRequest({ type: 'enterText', draft });
      return undefined;
    },
  };
}

function createSpotTransition(host: ToolHost, pointer: ToolPointer): Transition {
  const context = getHostContext(host);
  const point = isPlanView(context.view) ? pointer.downPoint : snapToEdge(host, pointer);
  const refs = listSpotReferences(context, point, pickAtContact(host, pointer));
  const labelOffset = subtract2(pointer.isDrag ? pointer.point : point, point);
  return createAnnotationTransition(host, [
    { ...host.getAnnotationDraft('spotElevation'), refs, geometry: [point, labelOffset] },
  ]);
}

/** Ignores the snap settings and vertical lines, since the point must be one that has an elevation. */
function snapToEdge({ view }: ToolHost, pointer: ToolPointer): Point2 {
  const { downPoint } = pointer;
  const tolerance = getToleranceMm('snap', pointer);
  const nearbyEdges = view
    .getSnapCandidates(expandBounds2(calculateBounds2([downPoint]), tolerance))
    .filter(({ curve }) => Math.abs(curve.end.x - curve.start.x) > JOIN_TOLERANCE_MM)
    .map(({ curve }) => ({ curve, point: getClosestCurvePoint(curve, downPoint) }))
    .filter(({ point }) => getDistance2(point, downPoint) <= tolerance);
  const edge = findMinimumBy(nearbyEdges, candidate => getDistance2(candidate.point, downPoint));
  return edge
    ? (findClosestPoint([edge.curve.start, edge.curve.end], downPoint, tolerance) ?? edge.point)
    : downPoint;
}
