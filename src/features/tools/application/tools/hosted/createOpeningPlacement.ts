import { insertHostedElement } from '#features/elements/application';
import { getLevelElevation, type HostedElement } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { dot2, getCurveTangent } from '#shared/domain/geometry';
import {
  DIMENSION_OFFSET,
  findAdjacentCorners,
  listCornerValues,
  measureDimension,
  type EditableValue,
} from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import type { ToolHost } from '../../ToolHost';
import { drawOpening, getFacePoint } from './drawOpening';
import { fillDrawnOpening } from './fitToDrawnOpening';
import type { OpeningLocation } from './locateOpening';

export function createOpeningPlacement(
  host: ToolHost,
  draft: HostedElement,
  location: OpeningLocation,
): Placement {
  const { model } = host.editor;
  const { wall, distanceAlong, side, floorElevation, sillHeight, drawnWidth } = location;
  const { before, after } = findAdjacentCorners(model, location);
  // The hinge is at the nearer corner, so that the leaf opens against the adjacent wall.
  const isNearerEnd = distanceAlong > (before + after) / 2;
  const isHandFlipped =
    draft.category !== 'opening' && (location.isHingeAtEnd ?? draft.isHandFlipped !== isNearerEnd);
  const element = {
    ...draft,
    width: drawnWidth ?? draft.width,
    ...(draft.category !== 'opening' && { isHandFlipped, isFacingFlipped: side === -1 }),
    hostWallId: wall.id,
    offsetAlong: distanceAlong,
    sillHeight: floorElevation + sillHeight - getLevelElevation(model, wall.levelId),
  };
  return {
    command: drawnWidth ? fillDrawnOpening(host, element) : insertHostedElement(element),
    drawPreview: () => drawOpening(host, element, location, isHandFlipped),
    listValues: () =>
      listOpeningValues(host, location, changes =>
        createOpeningPlacement(host, draft, { ...location, ...changes, snapName: undefined }),
      ),
  };
}

function listOpeningValues(
  host: ToolHost,
  location: OpeningLocation,
  moveOpening: (changes: Partial<OpeningLocation>) => Placement,
): EditableValue<Placement>[] {
  const { layout, distanceAlong, side, sillHeight } = location;
  const isPlan = isPlanView(host.view.getView());
  const frame = host.view.getFrame();
  const sideBelow = -Math.sign(dot2(getCurveTangent(layout.curve, distanceAlong), frame.xAxis));
  const cornerValues = listCornerValues({
    distanceAlong,
    corners: findAdjacentCorners(host.editor.model, location),
    leftOffset: (isPlan ? side : sideBelow) * DIMENSION_OFFSET * host.getEnvironment().mmPerPoint,
    getPoint: distance => getFacePoint(frame, location, distance, sillHeight),
    moveTo: distance => moveOpening({ distanceAlong: distance }),
  });
  const [start, end] = [0, sillHeight].map(height =>
    getFacePoint(frame, location, distanceAlong, height),
  );
  const sillValue: EditableValue<Placement> = {
    ...(isPlan ? { kind: 'length', position: null } : measureDimension({ start, end }, 0)),
    key: 'sillHeight',
    labelKey: 'elements:parameters.sillHeight',
    value: sillHeight,
    applyValue: height => moveOpening({ sillHeight: height }),
  };
  const sillValues = sillHeight === 0 ? [] : [sillValue];
  // A drawn position needs no correction, and its labels would cover the next opening to tap.
  return location.drawnWidth ? sillValues : [...cornerValues, ...sillValues];
}
