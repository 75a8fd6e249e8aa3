import { setParameter } from '#features/editor/application';
import { getWallLayout } from '#features/elements/domain';
import {
  getElement,
  getLevelElevation,
  type HostedElement,
  type ModelReader,
} from '#features/model/domain';
import { cross2, getCurveTangent, isPlanFrame } from '#shared/domain/geometry';
import {
  DIMENSION_OFFSET,
  findAdjacentCorners,
  listCornerValues,
  measureDimension,
} from '../../../domain';
import type { DimensionContext, TemporaryDimension, WallPosition, WallSide } from '../../../domain';
import { getFacePoint } from '../../tools/hosted/drawOpening';
import type { OpeningLocation } from '../../tools/hosted/locateOpening';

/** A wall that faces the viewer less than this is too foreshortened for dimensions along it. */
const MINIMUM_FACING_COSINE = 0.5;

/** Returns the distances from the centre to both corners, and in a vertical view the sill height. */
export function listOpeningDimensions(
  context: DimensionContext,
  opening: HostedElement,
): TemporaryDimension[] {
  const { model, frame, mmPerPoint } = context;
  const { id, offsetAlong, sillHeight } = opening;
  const wall = getElement(model, 'wall', opening.hostWallId);
  const layout = getWallLayout(wall, model);
  const isPlan = isPlanFrame(frame);
  const leftFacingCosine = cross2(getCurveTangent(layout.curve, offsetAlong), frame.zAxis);
  const position = { wall, layout, distanceAlong: offsetAlong };
  const visibleSide = leftFacingCosine < 0 ? -1 : 1;
  const location: OpeningLocation = {
    ...position,
    side: isPlan ? choosePlanSide(model, opening, position) : visibleSide,
    floorElevation: getLevelElevation(model, opening.levelId),
    sillHeight,
  };
  const cornerDimensions = listCornerValues({
    distanceAlong: offsetAlong,
    corners: findAdjacentCorners(model, location),
    leftOffset: location.side * DIMENSION_OFFSET * mmPerPoint,
    getPoint: distance => getFacePoint(frame, location, distance, sillHeight),
    moveTo: distance => setParameter([id], 'offsetAlong', distance),
  });
  if (isPlan) {
    return cornerDimensions;
  }
  const isFaceVisible = Math.abs(leftFacingCosine) >= MINIMUM_FACING_COSINE;
  return [
    createSillDimension(context, opening, location),
    ...(isFaceVisible ? cornerDimensions : []),
  ];
}

/** A door is measured where it opens to. Otherwise the side with the closer corners is the room's. */
function choosePlanSide(
  model: ModelReader,
  opening: HostedElement,
  position: Omit<WallPosition, 'side'>,
): WallSide {
  if (opening.category === 'door') {
    return opening.isFacingFlipped ? -1 : 1;
  }
  const left = findAdjacentCorners(model, { ...position, side: 1 });
  const right = findAdjacentCorners(model, { ...position, side: -1 });
  return left.after - left.before < right.after - right.before ? 1 : -1;
}

function createSillDimension(
  { frame }: DimensionContext,
  { id, sillHeight }: HostedElement,
  location: OpeningLocation,
): TemporaryDimension {
  const [start, end] = [0, sillHeight].map(height =>
    getFacePoint(frame, location, location.distanceAlong, height),
  );
  return {
    ...(sillHeight === 0
      ? { kind: 'length', position: null }
      : measureDimension({ start, end }, 0)),
    key: 'sillHeight',
    labelKey: 'elements:parameters.sillHeight',
    value: sillHeight,
    applyValue: height => setParameter([id], 'sillHeight', height),
  };
}
