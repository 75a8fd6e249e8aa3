import type { Command, Id } from '#features/model/domain';
import {
  createRotation,
  createTranslation,
  cross2,
  dot2,
  findArc,
  getCurveMidpoint,
  getCurvePoint,
  projectOntoCurve,
  subtract2,
} from '#shared/domain/geometry';
import type { Curve, Transform2 } from '#shared/domain/geometry';
import { createModifyError } from './modifyErrors';
import { transformRecords } from './transformRecords';

interface AlignInput {
  readonly id: Id;
  /** A line of the record, such as one of its faces. */
  readonly source: Curve;
  readonly target: Curve;
}

/** Moves a record until its line `source` lies on `target`. Two arcs become concentric. */
export function alignRecord({ id, source, target }: AlignInput): Command {
  return transaction =>
    transformRecords([id], { plan: createAlignment(source, target), offsetZ: 0 })(transaction);
}

function createAlignment(source: Curve, target: Curve): Transform2 {
  const sourceArc = findArc(source);
  const targetArc = findArc(target);
  if (sourceArc && targetArc) {
    return createTranslation(subtract2(targetArc.centre, sourceArc.centre));
  }
  if (sourceArc || targetArc) {
    throw createModifyError(
      'curvesNotAlignable',
      'source and target must both be lines or both be arcs',
    );
  }
  const sourceVector = subtract2(source.end, source.start);
  const targetVector = subtract2(target.end, target.start);
  const smallestAngle = Math.atan(
    cross2(sourceVector, targetVector) / dot2(sourceVector, targetVector),
  );
  const centre = getCurveMidpoint(source);
  const rotation = createRotation(centre, smallestAngle);
  const offset = subtract2(
    getCurvePoint(target, projectOntoCurve(target, centre).distanceAlong),
    centre,
  );
  return { ...rotation, e: rotation.e + offset.x, f: rotation.f + offset.y };
}
