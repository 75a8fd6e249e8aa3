import { getLevelElevation } from '#features/model/domain';
import type { ExtrusionRoof, Handle, RecordReader } from '#features/model/domain';
import {
  calculateBounds2,
  calculateBulge,
  dot2,
  getBoundsCentre2,
  getCurveMidpoint,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  getPathCurves,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Point3 } from '#shared/domain/geometry';
import { getProfileAxis } from './extrusionGeometry';

/** Returns the handles of the profile in a view that faces it, and otherwise of its start and end. */
export function getExtrusionHandles(
  roof: ExtrusionRoof,
  records: RecordReader,
  viewFrame: Frame3,
): Handle<ExtrusionRoof>[] {
  const axis = getProfileAxis(roof);
  const normal = getLeftNormal(getCurveTangent(axis, 0));
  const elevation = getLevelElevation(records, roof.levelId);
  const convertToModelPoint = ({ x, y }: Point2, depth = roof.start): Point3 => ({
    ...getCurvePoint(axis, x, depth),
    z: elevation + y,
  });
  const convertToProfilePoint = (point: Point3): Point2 => ({
    x: projectOntoCurve(axis, point).distanceAlong,
    y: point.z - elevation,
  });

  if (Math.abs(dot2(normal, viewFrame.zAxis)) < Math.SQRT1_2) {
    const centre = getBoundsCentre2(calculateBounds2(roof.profile));
    return (['start', 'end'] as const).map(key => ({
      key,
      kind: 'edge',
      position: convertToModelPoint(centre, roof[key]),
      direction: { ...normal, z: 0 },
      moveTo: (draft, position) => {
        draft[key] = projectOntoCurve(axis, position).leftOffset;
      },
    }));
  }
  const vertexHandles = roof.profile.map((vertex, index): Handle<ExtrusionRoof> => ({
    key: `vertex:${index}`,
    kind: 'point',
    position: convertToModelPoint(vertex),
    moveTo: (draft, position) => {
      Object.assign(draft.profile[index], convertToProfilePoint(position));
    },
  }));
  const bulgeHandles = getPathCurves(roof.profile).map((curve, index): Handle<ExtrusionRoof> => ({
    key: `bulge:${index}`,
    kind: 'bulge',
    position: convertToModelPoint(getCurveMidpoint(curve)),
    moveTo: (draft, position) => {
      const through = convertToProfilePoint(position);
      draft.profile[index].bulge = calculateBulge(curve.start, through, curve.end);
    },
  }));
  return [...vertexHandles, ...bulgeHandles];
}
