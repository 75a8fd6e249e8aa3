import { createReferencePlane } from '#features/datums/application';
import { createExtrusionRoof } from '#features/elements/application';
import {
  getProfileAxis,
  getWallFootprint,
  getWorkPlaneFields,
  listWorkPlanes,
} from '#features/elements/domain';
import { listLevels } from '#features/model/domain';
import type { Command, ExtrusionRoof, Id, ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  convertToDegrees,
  extrudeBounds,
  getCurvePoint,
  getVectorAngle,
  INFINITE_BOUNDS,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Frame3, PathVertex } from '#shared/domain/geometry';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';

const VERGE_OVERHANG_MM = { metric: 300, imperial: 12 * MM_PER_INCH };

/** Walls that end farther below the profile do not decide the length of the roof. */
const MAXIMUM_WALL_GAP_MM = 1500;

/**
 * Creates a roof over the walls below `profile`, which is in the coordinates of `viewFrame`. Its
 * work plane is the nearest reference plane that faces the view, or else a new one at its start.
 */
export function createRoofFromProfile(
  draft: ExtrusionRoof,
  profile: readonly PathVertex[],
  viewFrame: Frame3,
): Command<Id> {
  return transaction => {
    const { model } = transaction;
    const bounds = calculateBounds2(profile);
    const levels = listLevels(model);
    const level = levels.filter(({ elevation }) => elevation <= bounds.minY).pop() ?? levels[0];
    const position = {
      origin: { x: viewFrame.origin.x, y: viewFrame.origin.y },
      rotation: convertToDegrees(getVectorAngle(viewFrame.xAxis)),
    };
    const axis = getProfileAxis(position);
    const [nearestPlane] = listWorkPlanes(model, axis);
    const planeDepth = nearestPlane ? projectOntoCurve(axis, nearestPlane.start).leftOffset : 0;
    const roof = {
      ...draft,
      ...position,
      ...(findWallSpan(model, axis, bounds) ?? { start: planeDepth, end: planeDepth + draft.end }),
      levelId: level.id,
      profile: profile.map(vertex => ({ ...vertex, y: vertex.y - level.elevation })),
    };
    const planeId =
      nearestPlane?.id ??
      createReferencePlane({
        start: getCurvePoint(axis, bounds.minX, roof.start),
        end: getCurvePoint(axis, bounds.maxX, roof.start),
      })(transaction);
    const plane = model.getRecord('referencePlanes', planeId);
    return createExtrusionRoof({ ...roof, ...getWorkPlaneFields(roof, plane) })(transaction);
  };
}

function findWallSpan(
  model: ModelReader,
  axis: Curve,
  { minX, minY, maxX, maxY }: Bounds2,
): Pick<ExtrusionRoof, 'start' | 'end'> | undefined {
  const depths = model
    .searchElements(extrudeBounds(INFINITE_BOUNDS, minY - MAXIMUM_WALL_GAP_MM, maxY), ['wall'])
    .flatMap(wall => getWallFootprint(model, wall.id).flat(2))
    .map(point => projectOntoCurve(axis, point))
    .filter(({ distanceAlong }) => minX <= distanceAlong && distanceAlong <= maxX)
    .map(({ leftOffset }) => leftOffset);
  const overhang = VERGE_OVERHANG_MM[getUnitSystem(model.getProject().units)];
  return depths.length > 0
    ? {
        start: Math.min(...depths) - overhang,
        end: Math.max(...depths) + overhang,
      }
    : undefined;
}
