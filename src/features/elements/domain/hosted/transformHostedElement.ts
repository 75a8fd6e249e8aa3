import type { Draft } from 'immer';
import { getElement, getLevelElevation } from '#features/model/domain';
import type {
  HostedElement,
  ModelReader,
  ModelTransform,
  TransformContext,
  Wall,
} from '#features/model/domain';
import {
  calculateBounds3,
  dot2,
  getCurveMidpoint,
  getCurveTangent,
  isReflection,
  projectOntoCurve,
  subtract2,
  transformCurve,
  type Point3,
} from '#shared/domain/geometry';
import { getWallLayout } from '../wall/getWallLayout';
import { getOpeningPlacement } from './getOpeningPlacement';
import { mirrorShape } from './openingShape';
import { OPPOSITE_SIDES } from './recess';

export function transformHostedElement(
  draft: Draft<HostedElement>,
  transform: ModelTransform,
  { model, transformedIds }: TransformContext,
): void {
  if (transformedIds.has(draft.hostWallId)) {
    transformWithHost(draft, transform);
  } else {
    transformWithoutHost(draft, transform, model);
  }
}

/** A reflection keeps the host's start as its start and exchanges its left and right. */
function transformWithHost(draft: Draft<HostedElement>, { plan, offsetZ }: ModelTransform): void {
  draft.offsetAlong *= Math.hypot(plan.a, plan.b);
  draft.sillHeight += offsetZ;
  if (isReflection(plan)) {
    flipSide(draft);
  }
}

function flipSide(draft: Draft<HostedElement>): void {
  if (draft.category !== 'opening') {
    draft.isFacingFlipped = !draft.isFacingFlipped;
  } else if (draft.recess) {
    draft.recess.side = OPPOSITE_SIDES[draft.recess.side];
  }
}

/** The element enters the wall at its new position. Without one, it slides along its host. */
function transformWithoutHost(
  draft: Draft<HostedElement>,
  { plan, offsetZ }: ModelTransform,
  model: ModelReader,
): void {
  const placement = getOpeningPlacement(draft, model);
  const centreLine = transformCurve(plan, placement.centreLine);
  const sillElevation = placement.sillElevation + offsetZ;
  const centre = { ...getCurveMidpoint(centreLine), z: sillElevation + draft.height / 2 };
  const walls = listWallsAt(model, centre);
  const currentHost = getElement(model, 'wall', draft.hostWallId);
  const host = walls.includes(currentHost) ? currentHost : (walls[0] ?? currentHost);
  const { curve } = getWallLayout(host, model);

  draft.hostWallId = host.id;
  draft.levelId = host.levelId;
  draft.sillHeight = sillElevation - getLevelElevation(model, host.levelId);
  draft.offsetAlong = projectOntoCurve(curve, centre).distanceAlong;
  const tangent = getCurveTangent(curve, draft.offsetAlong);
  const isReversed = dot2(tangent, subtract2(centreLine.end, centreLine.start)) < 0;
  if (draft.category !== 'opening') {
    draft.isHandFlipped = draft.isHandFlipped !== isReversed;
  } else if (isReversed && Array.isArray(draft.shape)) {
    draft.shape = mirrorShape(draft.shape);
  }
  if (isReversed !== isReflection(plan)) {
    flipSide(draft);
  }
}

function listWallsAt(model: ModelReader, point: Point3): Wall[] {
  return model.searchElements(calculateBounds3([point]), ['wall']).filter(wall => {
    const layout = getWallLayout(wall, model);
    const { distanceAlong, leftOffset } = projectOntoCurve(layout.curve, point);
    const isBetweenFaces = leftOffset >= layout.rightOffset && leftOffset <= layout.leftOffset;
    return isBetweenFaces && distanceAlong >= 0 && distanceAlong <= layout.length;
  });
}
