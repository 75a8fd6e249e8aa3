import { RecordReader, type Column, type Handle, type Reference } from '#features/model/domain';
import {
  add2,
  addScaled2,
  calculateBounds2,
  convertToDegrees,
  convertToRadians,
  createUnitVector,
  extrudeBounds,
  getCurveMidpoint,
  getLoopCurves,
  getVectorAngle,
  isPlanFrame,
  normalizeAngle,
  subtract2,
  transformPoint,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../../ElementDefinition';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createLengthFieldParameter,
  createQuantityParameter,
  PINNED_PARAMETER,
} from '../../parameters';
import { EXTENT_PARAMETERS, getExtentHandles, raiseBase, raiseTop } from '../../verticalExtent';
import { convertToPlanRing } from '../planFrame';
import { createRectangularShape } from '../profile/profileShapes';
import { getMemberVolume } from '../profile/readProfile';
import { validateExtentHeight } from '../validateSize';
import { buildColumnSolids, getColumnLayout, type ColumnLayout } from './getColumnLayout';
import { moveSupportedBeams } from './moveSupportedBeams';

const MINIMUM_HEIGHT_MM = 10;

/** From the face, so that a finger can take the handle without taking the column. */
const ROTATION_HANDLE_DISTANCE_MM = 750;

/** A dragged rotation is rounded to this step. The properties take any angle. */
const ROTATION_STEP_DEGREES = 5;

/** Removes the rounding error of a transform from the angle that the user sees. */
const ANGLE_STEPS_PER_DEGREE = 1e6;

function getDirectionAngle(start: Point2, end: Point2): number {
  const degrees = convertToDegrees(normalizeAngle(getVectorAngle(subtract2(end, start))));
  return (Math.round(degrees * ANGLE_STEPS_PER_DEGREE) / ANGLE_STEPS_PER_DEGREE) % 360;
}

function getPlanHandles(
  { point }: Column,
  { frame, profile, baseElevation: z }: ColumnLayout,
): Handle<Column>[] {
  const distance = profile.width / 2 + ROTATION_HANDLE_DISTANCE_MM;
  return [
    {
      key: 'centre',
      kind: 'point',
      position: { ...point, z },
      moveTo: (draft, { x, y }) => {
        draft.point = { x, y };
      },
    },
    {
      key: 'rotation',
      kind: 'point',
      position: { ...addScaled2(point, frame.xAxis, distance), z },
      moveTo: (draft, position) => {
        const stepCount = Math.round(getDirectionAngle(point, position) / ROTATION_STEP_DEGREES);
        draft.rotation = (stepCount * ROTATION_STEP_DEGREES) % 360;
      },
    },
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
    { ...createLengthFieldParameter('rotation', 'constraints'), kind: 'angle' },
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
    const axisEnd = add2(draft.point, createUnitVector(convertToRadians(draft.rotation)));
    draft.point = transformPoint(plan, draft.point);
    draft.rotation = getDirectionAngle(draft.point, transformPoint(plan, axisEnd));
    raiseBase(draft, offsetZ);
    raiseTop(draft, offsetZ);
  },
};
