import { readFillingType } from '#features/elements/domain';
import type { HostedElement } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  convertToLocalPoint,
  getBoundsCorners,
  getCurvePoint,
  isPlanFrame,
} from '#shared/domain/geometry';
import type { Frame3, Point2 } from '#shared/domain/geometry';
import { drawCurves, drawRegions, getFaceOffset } from '../../../domain';
import { drawPointerSnap } from '../../snapPointer';
import type { ToolHost } from '../../ToolHost';
import type { OpeningLocation } from './locateOpening';

const QUARTER_CIRCLE_BULGE = Math.tan(Math.PI / 8);

/** Returns a point of the touched face, `height` above the floor, in view coordinates. */
export function getFacePoint(
  frame: Frame3,
  { layout, side, floorElevation }: OpeningLocation,
  distanceAlong: number,
  height: number,
): Point2 {
  const planPoint = getCurvePoint(layout.curve, distanceAlong, getFaceOffset(layout, side));
  const { x, y } = convertToLocalPoint(frame, { ...planPoint, z: floorElevation + height });
  return { x, y };
}

export function drawOpening(
  host: ToolHost,
  draft: HostedElement,
  location: OpeningLocation,
  isHandFlipped: boolean,
): Primitive[] {
  const { width, height } = draft;
  const { distanceAlong, sillHeight, snapName } = location;
  const frame = host.view.getFrame();
  const snapGraphics = drawPointerSnap(host, {
    point: getFacePoint(frame, location, distanceAlong, sillHeight + height / 2),
    causes: snapName ? [{ name: snapName }] : [],
  });
  if (isPlanFrame(frame)) {
    const isHinged =
      draft.category === 'door' &&
      !readFillingType(host.editor.model, draft.typeId).style.operation;
    const swing = isHinged ? drawSwing(location, width, isHandFlipped) : [];
    return [...drawGap(location, width), ...swing, ...snapGraphics];
  }
  const bounds = calculateBounds2([
    getFacePoint(frame, location, distanceAlong - width / 2, sillHeight),
    getFacePoint(frame, location, distanceAlong + width / 2, sillHeight + height),
  ]);
  return [...drawRegions([[getBoundsCorners(bounds)]]), ...snapGraphics];
}

function drawGap({ layout, distanceAlong }: OpeningLocation, width: number): Primitive[] {
  const corners = getBoundsCorners({
    minX: distanceAlong - width / 2,
    maxX: distanceAlong + width / 2,
    minY: layout.rightOffset,
    maxY: layout.leftOffset,
  });
  return drawRegions([[corners.map(({ x, y }) => getCurvePoint(layout.curve, x, y))]]);
}

function drawSwing(
  { layout, distanceAlong, side }: OpeningLocation,
  width: number,
  isHandFlipped: boolean,
): Primitive[] {
  const faceOffset = getFaceOffset(layout, side);
  const hingeSign = isHandFlipped ? 1 : -1;
  const hingeDistance = distanceAlong + (hingeSign * width) / 2;
  const hinge = getCurvePoint(layout.curve, hingeDistance, faceOffset);
  const openTip = getCurvePoint(layout.curve, hingeDistance, faceOffset + side * width);
  const closedTip = getCurvePoint(layout.curve, hingeDistance - hingeSign * width, faceOffset);
  return drawCurves([
    { start: hinge, end: openTip },
    { start: openTip, end: closedTip, bulge: side * hingeSign * QUARTER_CIRCLE_BULGE },
  ]);
}
