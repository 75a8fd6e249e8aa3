import type { Column, Handle, RecordReader, Reference } from '#features/model/domain';
import {
  addScaled2,
  calculateBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getLoopCurves,
  isPlanFrame,
} from '#shared/domain/geometry';
import type { ElementDefinition } from '../../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createQuantityParameter,
  PINNED_PARAMETER,
} from '../../parameters';
import {
  createRotationHandle,
  ROTATION_HANDLE_DISTANCE_MM,
  ROTATION_PARAMETER,
  transformPlacement,
} from '../../placement/pointPlacement';
import { EXTENT_PARAMETERS, getExtentHandles, raiseBase, raiseTop } from '../../verticalExtent';
import { convertToPlanRing } from '../planFrame';
import { createRectangularShape } from '../profile/profileShapes';
import { getMemberVolume } from '../profile/readProfile';
import { validateExtentHeight } from '../validateSize';
import { buildColumnSolids } from './buildColumnSolids';
import { getColumnLayout, type ColumnLayout } from './getColumnLayout';
import { moveSupportedBeams } from './moveSupportedBeams';

const MINIMUM_HEIGHT_MM = 10;

function getPlanHandles(
  column: Column,
  { profile, baseElevation: z }: ColumnLayout,
): Handle<Column>[] {
  return [
    {
      key: 'centre',
      kind: 'point',
      position: { ...column.point, z },
      moveTo: (draft, { x, y }) => {
        draft.point = { x, y };
      },
    },
    createRotationHandle(column, { faceDistance: profile.width / 2, localAngle: 0, z }),
  ];
}

function getColumnReferences(column: Column, records: RecordReader): Reference[] {
  const { frame, profile } = getColumnLayout(column, records);
  const faces = getLoopCurves(
    convertToPlanRing(frame, createRectangularShape(profile.width, profile.depth).region[0]),
  );
  const centreLines = [0, 1].map((index): Reference => ({
    feature: `centreLine:${index}`,
    kind: 'axis',
    curve: { start: getCurveMidpoint(faces[index]), end: getCurveMidpoint(faces[index + 2]) },
  }));
  return profile.isRound
    ? centreLines
    : centreLines.concat(
        faces.map((curve, index) => ({ feature: `face:${index}`, kind: 'face', curve })),
      );
}

export const columnDefinition: ElementDefinition<Column> = {
  labelKey: 'elements:categories.column',
  parameters: [
    ...EXTENT_PARAMETERS,
    ROTATION_PARAMETER,
    {
      ...createBooleanFieldParameter('isRoomBounding'),
      labelKey: 'walls:parameters.isRoomBounding',
    },
    PINNED_PARAMETER,
    createQuantityParameter('volume', 'volume', (column: Column, model) =>
      getMemberVolume(getColumnLayout(column, model).profile, buildColumnSolids(column, model)),
    ),
    COMMENTS_PARAMETER,
  ],
  validate: (column, model) => validateExtentHeight(column, model, MINIMUM_HEIGHT_MM),
  buildSolids: (column, { model }) => buildColumnSolids(column, model),
  getReferences: getColumnReferences,
  updateNeighbours: moveSupportedBeams,
  getBounds: (column, records) => {
    const { outline, baseElevation, topElevation } = getColumnLayout(column, records);
    return extrudeBounds(calculateBounds2(outline), baseElevation, topElevation);
  },
  getPinnedPoints: (column, records) => {
    const { frame, baseElevation } = getColumnLayout(column, records);
    return [
      { ...column.point, z: baseElevation },
      addScaled2(column.point, frame.xAxis, ROTATION_HANDLE_DISTANCE_MM),
    ];
  },
  getHandles: (column, model, viewFrame) => {
    const layout = getColumnLayout(column, model);
    return isPlanFrame(viewFrame)
      ? getPlanHandles(column, layout)
      : getExtentHandles(column.point, layout);
  },
  // Every profile is symmetric, so a reflection needs only the new direction.
  transform: (draft, { plan, offsetZ }) => {
    transformPlacement(draft, plan);
    raiseBase(draft, offsetZ);
    raiseTop(draft, offsetZ);
  },
};
