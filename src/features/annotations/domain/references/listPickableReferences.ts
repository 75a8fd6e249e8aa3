import type { Id, Reference, WallLine } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { isSamePoint2, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { listViewReferences } from './listViewReferences';
import type { ResolvedReference } from './resolveReferences';
import { WALL_LINE_FEATURES } from './wallLines';

/** The lines of a wall lie too close together to be told apart by a tap, so `wallLine` chooses. */
export function listPickableReferences(
  context: AnnotationContext,
  elementId: Id,
  wallLine: WallLine,
): ResolvedReference[] {
  const references = listViewReferences(context, elementId);
  const excludedFeatures =
    wallLine === 'structure' ? ['top', 'bottom'] : ['structureTop', 'structureBottom'];
  if (context.model.findRecord('elements', elementId)?.category === 'wall') {
    const otherLines = Object.values(WALL_LINE_FEATURES).filter(
      features => features !== WALL_LINE_FEATURES[wallLine],
    );
    const joinedEnds = isPlanView(context.view) ? listJoinedEnds(references) : [];
    excludedFeatures.push(
      'baseLine',
      ...otherLines.flat(),
      ...joinedEnds.map(({ feature }) => feature),
    );
  }
  return references
    .filter(({ feature }) => !excludedFeatures.includes(feature))
    .map(reference => ({ ...reference, elementId }));
}

/** A free end connects the two faces. A joined one is hidden inside the other wall. */
function listJoinedEnds(references: readonly Reference[]): Reference[] {
  const corners = references
    .filter(({ feature }) => WALL_LINE_FEATURES.finish.includes(feature))
    .flatMap(({ curve }) => [curve.start, curve.end]);
  return references.filter(
    ({ kind, curve }) =>
      kind === 'end' &&
      ![curve.start, curve.end].every(point =>
        corners.some(corner => isSamePoint2(corner, point, JOIN_TOLERANCE_MM)),
      ),
  );
}
