import { getLevelElevation } from '#features/model/domain';
import type { FootprintRoof, Handle, RecordReader } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  convertToDegrees,
  convertToRadians,
  getCurveLength,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  isPlanFrame,
  JOIN_TOLERANCE_MM,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3 } from '#shared/domain/geometry';
import { getSketchHandles, getSketchHeightHandle } from '../../sketch/getSketchHandles';
import { getRoofFaces } from '../getRoofFaces';
import { listFaceVertices } from '../RoofFace';
import { getFootprintEdges } from './footprintEdges';

/** The handles that bend and move an edge are at a quarter and a half of its length. */
const GABLE_HANDLE_RATIO = 0.75;

export function getFootprintHandles(
  roof: FootprintRoof,
  records: RecordReader,
  viewFrame: Frame3,
): Handle<FootprintRoof>[] {
  const z = getLevelElevation(records, roof.levelId) + roof.heightOffset;
  return isPlanFrame(viewFrame)
    ? [...getSketchHandles(roof, z), ...getGableHandles(roof, z)]
    : [getSketchHeightHandle(roof, z), ...getRidgeHandles(roof, records, z)];
}

function getGableHandles(roof: FootprintRoof, z: number): Handle<FootprintRoof>[] {
  return getFootprintEdges(roof).flatMap((edges, loopIndex) =>
    edges.map((edge, index): Handle<FootprintRoof> => {
      const distance = GABLE_HANDLE_RATIO * getCurveLength(edge);
      return {
        key: `gable:${loopIndex}:${index}`,
        kind: 'flip',
        position: { ...getCurvePoint(edge, distance), z },
        direction: { ...getLeftNormal(getCurveTangent(edge, distance)), z: 0 },
        moveTo: draft => {
          draft.slopes[loopIndex][index] = edge.slope === null ? roof.slope : null;
        },
      };
    }),
  );
}

/** Scales every slope's rise by one factor, so that the roof plan stays the same. */
function getRidgeHandles(
  roof: FootprintRoof,
  records: RecordReader,
  baseZ: number,
): Handle<FootprintRoof>[] {
  const vertices = getRoofFaces(roof, records).flatMap(listFaceVertices);
  const apex = getMaximumBy(vertices, vertex => vertex.z);
  const handle: Handle<FootprintRoof> = {
    key: 'ridge',
    kind: 'edge',
    position: apex,
    direction: WORLD_FRAME.zAxis,
    moveTo: (draft, position) => {
      const factor = (position.z - baseZ) / (apex.z - baseZ);
      const scaleSlope = (slope: number): number =>
        convertToDegrees(Math.atan(factor * Math.tan(convertToRadians(slope))));
      draft.slope = scaleSlope(roof.slope);
      draft.slopes = roof.slopes.map(slopes => slopes.map(slope => slope && scaleSlope(slope)));
    },
  };
  return apex.z - baseZ > JOIN_TOLERANCE_MM ? [handle] : [];
}
