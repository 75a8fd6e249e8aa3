import { transformRecords } from '#features/editor/application';
import type { Id, ModelTransform } from '#features/model/domain';
import { convertToWorldVector, createTranslation } from '#shared/domain/geometry';
import type { Vector2, Vector3 } from '#shared/domain/geometry';
import type { ToolHost } from '../ToolHost';
import type { PendingEdit } from './previewEdit';

export function convertToModelOffset({ view }: ToolHost, { x, y }: Vector2): Vector3 {
  return convertToWorldVector(view.getFrame(), { x, y, z: 0 });
}

export function createModelTranslation(host: ToolHost, viewOffset: Vector2): ModelTransform {
  const offset = convertToModelOffset(host, viewOffset);
  return {
    plan: createTranslation(offset),
    offsetZ: offset.z,
    view: createTranslation(viewOffset),
  };
}

export function createMoveEdit(
  host: ToolHost,
  ids: readonly Id[],
  viewOffset: Vector2,
): PendingEdit {
  return {
    command: transformRecords(ids, createModelTranslation(host, viewOffset)),
    ids,
    transforms: [createTranslation(viewOffset)],
  };
}
