import {
  createAnnotationError,
  getStoredReference,
  listCrossedReferences,
  placeFacadeChains,
} from '#features/annotations/domain';
import {
  calculateBounds2,
  expandBounds2,
  interpolate2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { drawCurves, getToleranceMm } from '../../../domain';
import type { Transition } from '../../machines/stage/Stage';
import { findHostId } from '../../select/selectionQueries';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import {
  createAnnotationTransition,
  createRefusedTransition,
  getHostContext,
} from './createAnnotationTransition';
import { createContactTool } from './createContactTool';

export const STROKE_DIMENSION_TOOL = createContactTool(
  'dimension',
  'annotations:prompts.stroke',
  findStrokeTransition,
);

export const FACADE_DIMENSION_TOOL = createContactTool(
  'dimension',
  'annotations:prompts.facade',
  findFacadeTransition,
);

function findStrokeTransition(
  host: ToolHost,
  { downPoint, point, isDrag }: ToolPointer,
): Transition | undefined {
  if (!isDrag) {
    return undefined;
  }
  const draft = host.getAnnotationDraft('dimension');
  const stroke = { start: downPoint, end: point };
  const bounds = expandBounds2(calculateBounds2([downPoint, point]), JOIN_TOLERANCE_MM);
  const visibleIds = host.view.pickRecordsInBounds(bounds, 'crossing');
  const references = listCrossedReferences(getHostContext(host), {
    stroke,
    visibleIds,
    wallLine: draft.wallLine,
  });
  const dimension = {
    ...draft,
    refs: references.map(getStoredReference),
    geometry: [interpolate2(downPoint, point, 0.5)],
  };
  return createAnnotationTransition(host, [dimension], drawCurves([stroke], 'snap'));
}

function findFacadeTransition(host: ToolHost, pointer: ToolPointer): Transition {
  const wall = host.view
    .pickRecords(pointer.downPoint, getToleranceMm('handle', pointer))
    .map(id => host.editor.model.findRecord('elements', findHostId(host, id) ?? id))
    .find(element => element?.category === 'wall' || element?.category === 'curtainWall');
  const position = pointer.isDrag ? pointer.point : undefined;
  const chains = wall
    ? placeFacadeChains(getHostContext(host), host.getAnnotationDraft('dimension'), wall, position)
    : [];
  if (chains.length > 0) {
    return createAnnotationTransition(host, chains);
  }
  return createRefusedTransition(
    host,
    createAnnotationError('facadeRequired', 'the contact did not begin on a straight wall'),
  );
}
