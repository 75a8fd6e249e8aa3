import { getLevelElevation, listLevels } from '#features/model/domain';
import type { HostedElement, ModelReader, PlanView } from '#features/model/domain';
import type { SnapKind } from '#features/settings/domain';
import { isPlanView } from '#features/views/domain';
import {
  clamp,
  dot2,
  getCurveTangent,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
  roundToStep,
} from '#shared/domain/geometry';
import { findAdjacentCorners, getToleranceMm, getWallPosition, listWallsAt } from '../../../domain';
import type { SnapName, WallPosition } from '../../../domain';
import { getEnabledLengthStep, listEnabledSnapKinds } from '../../snapPointer';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { fitToDrawnOpening } from './fitToDrawnOpening';

/** A wall that is turned further than this from the view plane shows too little of its face. */
const MINIMUM_FACING_COSINE = 0.2;

/** The centre of an opening on the face that the user touched. */
export interface OpeningLocation extends WallPosition {
  /** The elevation of the storey, which `sillHeight` is measured from. */
  readonly floorElevation: number;
  readonly sillHeight: number;
  readonly snapName?: SnapName;
  /** The width and the hinge that an underlay shows, which replace those of the draft. */
  readonly drawnWidth?: number;
  readonly isHingeAtEnd?: boolean;
}

export function locateOpening(
  host: ToolHost,
  draft: HostedElement,
  pointer: ToolPointer,
): OpeningLocation | undefined {
  const view = host.view.getView();
  const location = isPlanView(view)
    ? locateInPlan(host.editor.model, view, draft, pointer)
    : locateOnVisibleFace(host, draft, pointer);
  return (
    location && {
      ...location,
      ...(fitToDrawnOpening(host, location) ?? snapAlongWall(host, location, draft.width, pointer)),
    }
  );
}

function locateInPlan(
  model: ModelReader,
  view: PlanView,
  { sillHeight }: HostedElement,
  pointer: ToolPointer,
): OpeningLocation | undefined {
  const [position] = listWallsAt(model, view, pointer.point, getToleranceMm('snap', pointer));
  if (!position) {
    return undefined;
  }
  const { layout, wall } = position;
  const centreDistance =
    projectOntoCurve(layout.curve, pointer.point).leftOffset - layout.centreOffset;
  const interiorSide = wall.flip ? 1 : -1;
  const side = Math.abs(centreDistance) < JOIN_TOLERANCE_MM ? interiorSide : position.side;
  return { ...position, side, floorElevation: getLevelElevation(model, view.levelId), sillHeight };
}

function locateOnVisibleFace(
  host: ToolHost,
  draft: HostedElement,
  pointer: ToolPointer,
): OpeningLocation | undefined {
  const {
    view,
    editor: { model },
  } = host;
  const wall = view
    .pickRecords(pointer.point, 0)
    .map(id => model.findRecord('elements', id))
    .find(element => element?.category === 'wall');
  if (!wall) {
    return undefined;
  }
  const position = getWallPosition(model, wall, view.convertToModelPoint(pointer.point));
  const tangent = getCurveTangent(position.layout.curve, position.distanceAlong);
  if (Math.abs(dot2(tangent, view.getFrame().xAxis)) < MINIMUM_FACING_COSINE) {
    return undefined;
  }
  const lowerElevations = listLevels(model)
    .map(level => level.elevation)
    .filter(elevation => elevation <= pointer.point.y);
  const floorElevation = Math.max(getLevelElevation(model, wall.levelId), ...lowerElevations);
  // A window is centred on the pointer, unless that is close to its usual sill height.
  const pointedSillHeight = pointer.point.y - floorElevation - draft.height / 2;
  const isSillPointed =
    draft.category === 'window' &&
    Math.abs(pointedSillHeight - draft.sillHeight) > getToleranceMm('snap', pointer);
  const sillHeight = isSillPointed
    ? roundToStep(pointedSillHeight, getEnabledLengthStep(host))
    : draft.sillHeight;
  return { ...position, floorElevation, sillHeight };
}

/** Centres the opening between two corners, moves it out of a corner, or steps from the nearer one. */
function snapAlongWall(
  host: ToolHost,
  position: WallPosition,
  width: number,
  pointer: ToolPointer,
): Partial<OpeningLocation> {
  const { distanceAlong } = position;
  const { before, after } = findAdjacentCorners(host.editor.model, position);
  const canSnap = (kind: SnapKind, target: number): boolean =>
    Math.abs(target - distanceAlong) <= getToleranceMm('snap', pointer) &&
    listEnabledSnapKinds(host).includes(kind);

  const middle = (before + after) / 2;
  if (canSnap('midpoint', middle)) {
    return { snapName: 'midpoint', distanceAlong: middle };
  }
  const clearOfCorners = clamp(distanceAlong, before + width / 2, after - width / 2);
  if (clearOfCorners !== distanceAlong && canSnap('endpoint', clearOfCorners)) {
    return { snapName: 'endpoint', distanceAlong: clearOfCorners };
  }
  const step = getEnabledLengthStep(host);
  const corner = distanceAlong < middle ? before : after;
  const steppedDistance = corner + roundToStep(distanceAlong - corner, step);
  // A step must not push an opening that is clear of the corners into one.
  return step > 0 && clearOfCorners === distanceAlong
    ? {
        snapName: 'lengthStep',
        distanceAlong: clamp(steppedDistance, before + width / 2, after - width / 2),
      }
    : {};
}
