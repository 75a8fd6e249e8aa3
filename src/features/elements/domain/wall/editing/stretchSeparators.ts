import { getLevelElevation, type Id, type RoomSeparator } from '#features/model/domain';
import {
  expandBounds2,
  extrudeBounds,
  getCurveLength,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../../baseLine';
import { MINIMUM_LINE_LENGTH_MM } from '../../line/createLineDefinition';
import { canFollowEdit } from '../../phasing/canFollowEdit';
import { isInsideWall } from '../joins';
import { findBranchEnd } from './findBranchEnd';
import type { WallEdit } from './WallEdit';

/** Keeps the room separators that end at an edited wall in contact with it, so rooms stay closed. */
export function stretchSeparators(edit: WallEdit, editedIds: ReadonlySet<Id>): void {
  const { model } = edit.transaction;
  const { wall, bounds } = edit.before;
  const elevation = getLevelElevation(model, wall.levelId);
  const area = expandBounds2(bounds, JOIN_TOLERANCE_MM);
  const minZ = Math.min(elevation, bounds.minZ);
  model
    .searchAllScopes(extrudeBounds(area, minZ, bounds.maxZ - JOIN_TOLERANCE_MM), ['roomSeparator'])
    .filter(line => !editedIds.has(line.id) && !line.pinned && canFollowEdit(model, line, wall))
    .forEach(separator => stretchSeparator(edit, separator));
}

function stretchSeparator(edit: WallEdit, separator: RoomSeparator): void {
  const curve = getBaseLineCurve(separator);
  const [start, end] = separator.baseLine.map(point => {
    const newPoint = isInsideWall(edit.before, point) && findBranchEnd(edit, curve, point);
    return newPoint ? projectOntoCurve(curve, newPoint).distanceAlong : undefined;
  });
  const [startDistance, endDistance] = [start ?? 0, end ?? getCurveLength(curve)];
  if ((start ?? end) !== undefined && endDistance - startDistance >= MINIMUM_LINE_LENGTH_MM) {
    edit.transaction.updateRecord('elements', separator, draft =>
      setBaseLineCurve(draft, sliceCurve(curve, startDistance, endDistance)),
    );
  }
}
