import type { Component, Handle, ModelReader } from '#features/model/domain';
import {
  addScaled2,
  dot2,
  getLeftNormal,
  isPlanFrame,
  scale2,
  subtract2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Vector2 } from '#shared/domain/geometry';
import { createRotationHandle, getPlacementAxis } from '../placement/pointPlacement';
import { getBaseElevation } from './componentGeometry';
import { findWallPlacement } from './placement/findWallPlacement';

/** The direction of a component's front, in degrees from its x axis. */
export const FRONT_ANGLE_DEGREES = 270;

const WALL_SNAP_TOLERANCE_MM = 50;

export function getComponentHandles(
  component: Component,
  model: ModelReader,
  viewFrame: Frame3,
): Handle<Component>[] {
  const z = getBaseElevation(component, model);
  if (!isPlanFrame(viewFrame)) {
    return getVerticalHandles(component, z);
  }
  const axis = getPlacementAxis(component);
  return [
    {
      key: 'centre',
      kind: 'point',
      position: { ...component.point, z },
      moveTo: (draft, { x, y }, currentModel) => {
        const moved = { ...component, point: { x, y } };
        const placed = findWallPlacement(currentModel, moved, WALL_SNAP_TOLERANCE_MM) ?? moved;
        draft.point = placed.point;
        draft.rotation = placed.rotation;
      },
    },
    createRotationHandle(component, {
      faceDistance: component.depth / 2,
      localAngle: FRONT_ANGLE_DEGREES,
      z,
    }),
    { key: 'right', ...createSizeHandle(component, 'width', axis, z) },
    { key: 'left', ...createSizeHandle(component, 'width', scale2(axis, -1), z) },
    { key: 'front', ...createSizeHandle(component, 'depth', scale2(getLeftNormal(axis), -1), z) },
  ];
}

/** Moves the side that faces `normal`, and keeps the opposite side. */
function createSizeHandle(
  component: Component,
  sizeName: 'width' | 'depth',
  normal: Vector2,
  z: number,
): Omit<Handle<Component>, 'key'> {
  const opposite = addScaled2(component.point, normal, -component[sizeName] / 2);
  return {
    kind: 'edge',
    position: { ...addScaled2(opposite, normal, component[sizeName]), z },
    direction: { ...normal, z: 0 },
    isSecondary: true,
    moveTo: (draft, position) => {
      draft[sizeName] = dot2(subtract2(position, opposite), normal);
      draft.point = addScaled2(opposite, normal, draft[sizeName] / 2);
    },
  };
}

/** The top handle resizes the component, and the base handle raises all of it. */
function getVerticalHandles(
  { point, height, heightOffset }: Component,
  base: number,
): Handle<Component>[] {
  return [
    {
      key: 'top',
      kind: 'edge',
      position: { ...point, z: base + height },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, { z }) => {
        draft.height = z - base;
      },
    },
    {
      key: 'base',
      kind: 'edge',
      position: { ...point, z: base },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, { z }) => {
        draft.heightOffset = heightOffset + z - base;
      },
    },
  ];
}
