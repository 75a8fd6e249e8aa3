import {
  getClosestReferencePoint,
  listEndReferences,
  listPickableReferences,
  type ResolvedReference,
} from '#features/annotations/domain';
import { getElementDefinition } from '#features/elements/domain';
import type { Id, ModelReader, WallLine } from '#features/model/domain';
import { isPlanView, type SnapCandidate } from '#features/views/domain';
import {
  calculateBounds2,
  expandBounds2,
  getDistance2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import { getToleranceMm } from '../../../domain';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { getHostContext } from './createAnnotationTransition';

/** Reaches the chosen line of a thick wall from any point inside it, at any zoom. */
const WALL_REACH_MM = 300;

/**
 * Added to the distance of a line, as a fraction of the tolerance. Floor edges and grids often lie
 * inside walls, and can be tapped elsewhere.
 */
const PENALTIES: Partial<Record<ResolvedReference['kind'], number>> = {
  edge: 0.8,
  axis: 0.8,
  datum: 0.4,
};

/** Returns the lines and line ends at the pointer that a dimension can refer to, the best first. */
export function listReferencePicks(
  host: ToolHost,
  pointer: ToolPointer,
  wallLine: WallLine,
): ResolvedReference[] {
  const { point } = pointer;
  const context = getHostContext(host);
  const tolerance = getToleranceMm('snap', pointer);
  const ids = host.view.pickRecords(point, tolerance);
  const wallIds = ids.filter(id => context.model.findRecord('elements', id)?.category === 'wall');
  const getDistance = (line: ResolvedReference): number =>
    getDistance2(getClosestReferencePoint(line, point), point);
  const getRank = (line: ResolvedReference): number =>
    getDistance(line) + (PENALTIES[line.kind] ?? 0) * tolerance;

  const lines = isPlanView(context.view)
    ? ids.flatMap(id => listPickableReferences(context, id, wallLine))
    : listSectionLines(
        host,
        pointer,
        [...ids, ...wallIds.flatMap(id => listJoinedWallIds(context.model, id))],
        wallLine,
      );
  const ends = lines
    .filter(line => line.kind === 'baseLine')
    .flatMap(listEndReferences)
    .filter(end => getDistance(end) <= tolerance);
  const nearLines = lines
    .filter(
      line =>
        getDistance(line) <=
        tolerance + (wallIds.includes(line.elementId) && line.kind !== 'end' ? WALL_REACH_MM : 0),
    )
    .sort((a, b) => getRank(a) - getRank(b));
  return [...ends, ...nearLines];
}

/** The corner of a facade is a face of the wall that turns away from the viewer. */
function listJoinedWallIds(model: ModelReader, wallId: Id): Id[] {
  const wall = model.getRecord('elements', wallId);
  return model
    .searchElements(getElementDefinition(wall.category).getBounds(wall, model), ['wall'])
    .map(({ id }) => id);
}

/** Offers only lines that are drawn, and the inner lines of a wall whose face is drawn nearby. */
function listSectionLines(
  host: ToolHost,
  pointer: ToolPointer,
  ids: readonly Id[],
  wallLine: WallLine,
): ResolvedReference[] {
  const context = getHostContext(host);
  const radius = getToleranceMm('snap', pointer) + WALL_REACH_MM;
  const edges = host.view.getSnapCandidates(
    expandBounds2(calculateBounds2([pointer.point]), radius),
  );
  const isDrawn = (line: ResolvedReference): boolean => edges.some(edge => isOnLine(edge, line));
  return Array.from(new Set(ids)).flatMap(id => {
    const hasDrawnFace = listPickableReferences(context, id, 'finish').some(
      line => line.kind === 'face' && isDrawn(line),
    );
    return listPickableReferences(context, id, wallLine).filter(
      line => isDrawn(line) || (wallLine !== 'finish' && line.kind !== 'end' && hasDrawnFace),
    );
  });
}

function isOnLine({ curve: { start, end } }: SnapCandidate, line: ResolvedReference): boolean {
  return [start, end].every(
    point => Math.abs(projectOntoCurve(line.curve, point).leftOffset) <= JOIN_TOLERANCE_MM,
  );
}
