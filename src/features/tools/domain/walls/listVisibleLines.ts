import { getWallLayout } from '#features/elements/domain';
import { getElement, type Id, type ModelReader } from '#features/model/domain';
import { isSamePoint2, JOIN_TOLERANCE_MM, offsetCurve, sliceCurve } from '#shared/domain/geometry';
import type { SnapLine } from '../snapping/Snap';
import { listCornerPairs } from './wallCorners';
import { getFaceOffset, type WallSide } from './wallPositions';

/**
 * Returns the parts of `line` that a plan shows. The references of a wall ignore its joins, so
 * their ends are not the corners that the user sees.
 */
export function listVisibleLines(model: ModelReader, line: SnapLine): readonly SnapLine[] {
  const { recordId, kind, curve } = line;
  if (!recordId || model.findRecord('elements', recordId)?.category !== 'wall') {
    return [line];
  }
  if (line.feature === 'leftFace' || line.feature === 'rightFace') {
    return model.derive(buildExposedFaces, recordId)[line.feature];
  }
  if (kind !== 'end') {
    return [line];
  }
  const { leftFace, rightFace } = model.derive(buildExposedFaces, recordId);
  const corners = [...leftFace, ...rightFace].flatMap(face => [face.curve.start, face.curve.end]);
  const isFreeEnd = [curve.start, curve.end].every(end =>
    corners.some(corner => isSamePoint2(corner, end, JOIN_TOLERANCE_MM)),
  );
  return isFreeEnd ? [line] : [];
}

function buildExposedFaces(
  model: ModelReader,
  wallId: Id,
): Record<'leftFace' | 'rightFace', SnapLine[]> {
  const wall = getElement(model, 'wall', wallId);
  const layout = getWallLayout(wall, model);
  const listFaces = (side: WallSide): SnapLine[] =>
    listCornerPairs(model, { wall, layout, side }).map(({ before, after }) => ({
      kind: 'face',
      curve: offsetCurve(sliceCurve(layout.curve, before, after), getFaceOffset(layout, side)),
    }));
  return { leftFace: listFaces(1), rightFace: listFaces(-1) };
}
